export const productStyles = `
header>.identity{margin-bottom:8px}
.prose{display:grid;grid-template-columns:minmax(0,1fr);gap:12px;line-height:1.6}
.prose ul,.prose ol{padding-left:1.4em;list-style:revert}
.prose h2{margin-top:8px;font-size:1.125rem}
.prose h3{font-size:1rem}
.prose a{color:var(--accent)}
.prose blockquote{padding-left:14px;border-left:3px solid var(--border);color:var(--muted)}
.heading{display:flex;flex-wrap:wrap;align-items:baseline;justify-content:space-between;gap:0 12px}
.assets .text-button{font-size:.875rem}
.link-card{padding:12px 16px 12px 12px;text-decoration:none}
.link-card:active{opacity:.7}
.previews{display:flex;gap:12px;margin:0 -20px;padding:4px 20px;overflow-x:auto;scroll-snap-type:x proximity;scroll-padding:20px}
.previews a{flex:none;scroll-snap-align:start;border-radius:12px}
.previews img{height:min(240px,60vw);min-width:120px;max-width:min(300px,72vw);object-fit:contain;border:1px solid var(--border);border-radius:12px;background:var(--card)}
video{width:100%;aspect-ratio:16/9;border-radius:20px;background:var(--tint)}
#sample,#slots{scroll-margin-top:20px}
@media (min-width:720px){.previews{margin:0 -40px;padding:4px 40px;scroll-padding:40px}}`;

export const buyBarStyles = `
html{scroll-padding-bottom:6rem}
.buy-bar{position:sticky;z-index:1;bottom:0;flex-flow:row wrap;align-items:center;gap:8px 16px;
padding:12px 20px max(12px,env(safe-area-inset-bottom));border-top:1px solid var(--border);background:var(--card)}
.buy-bar p{flex:1 0 auto;font-size:1.375rem;font-weight:700}
.buy-bar small{display:block;font-size:.8125rem;font-weight:400;line-height:1.1;color:var(--muted)}
.buy-bar .button{flex:1 1 auto}
.buy-bar .button:disabled{border-color:var(--border);background:none;color:var(--muted);cursor:default}
@media (min-width:720px){.stack.buy-bar{padding:16px 40px}}`;
