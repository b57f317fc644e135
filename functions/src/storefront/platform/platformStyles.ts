export const platformStyles = `
.hero{padding:32px 0 12px}
.hero h1{font-size:2.125rem;line-height:1.2;white-space:pre-line}`;
