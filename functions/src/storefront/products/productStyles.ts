export const productStyles = `
header>.identity{margin-bottom:8px}
.prose{display:grid;grid-template-columns:minmax(0,1fr);gap:12px;line-height:1.6}
.prose ul,.prose ol{padding-left:1.4em;list-style:revert}
.prose h2{margin-top:8px;font-size:1.125rem}
.prose h3{font-size:1rem}
.prose a{color:var(--accent)}
.prose blockquote{padding-left:14px;border-left:3px solid var(--border);color:var(--muted)}`;

export const buyBarStyles = `
html{scroll-padding-bottom:6rem}
.buy-bar{position:sticky;bottom:0;flex-flow:row wrap;align-items:center;gap:8px 16px;
padding:12px 20px max(12px,env(safe-area-inset-bottom));border-top:1px solid var(--border);background:var(--card)}
.buy-bar p{flex:1 0 auto;font-size:1.375rem;font-weight:700}
.buy-bar .button{flex:1 1 auto}
@media (min-width:720px){.stack.buy-bar{padding:16px 40px}}`;
