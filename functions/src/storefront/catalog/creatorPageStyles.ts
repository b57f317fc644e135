export const creatorPageStyles = `
.profile{padding:28px 0 4px}
.profile p{max-width:28rem;font-size:.9375rem;white-space:pre-line}
.avatar.large{width:88px;height:88px;margin-bottom:6px;font-size:36px}
.block{padding:9px 14px 9px 9px;text-decoration:none}
.block>svg{color:var(--muted)}`;
