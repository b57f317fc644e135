export const creatorPageStyles = `
.page{gap:16px}
.profile{padding:28px 0 4px;gap:6px}
.profile p{max-width:28rem;font-size:.9375rem;white-space:pre-wrap}
.avatar.large{width:88px;height:88px;margin-bottom:8px;font-size:36px}
.social{margin:2px -12px -8px}
.social a{width:44px;height:44px;display:inline-grid;vertical-align:top;place-items:center;border-radius:50%}
.block{padding:9px 14px 9px 9px;text-decoration:none}
.block>svg{color:var(--muted)}
.large-card{display:block;padding:0;overflow:hidden}
.large-card>.row{flex-wrap:wrap;padding:12px 12px 12px 16px}
.large-card .grow{min-width:8rem}
.large-card .price{padding:11px 16px;border-radius:14px;background:var(--accent);color:var(--on-accent);font-size:.9375rem}
.text{padding:6px 8px;font-size:.9375rem;line-height:1.6;text-align:center;white-space:pre-wrap}
hr{margin:10px 0;border:0;border-top:1px solid var(--muted);opacity:.3}
.empty{margin-top:12px;padding:32px 20px;gap:12px;border:1px solid var(--border);border-radius:20px;font-size:.9375rem}
.block:active,.social a:active{transform:scale(.985);opacity:.85}
@media (hover:hover){.block:hover{border-color:var(--accent)}.social a:hover{background:var(--tint);color:var(--accent)}}
@media (prefers-reduced-motion:no-preference){.block,.social a{transition:transform .12s,border-color .12s,background .12s}}`;
