export const catalogStyles = `
.profile{padding:28px 0 4px}
.profile p{max-width:28rem;font-size:.9375rem;white-space:pre-line}
.avatar{width:32px;height:32px;border-radius:50%;font-size:14px;font-weight:700}
.avatar.large{width:88px;height:88px;margin-bottom:6px;font-size:36px}
.block,.summary{padding:9px 14px 9px 9px;text-decoration:none}
.block>svg{color:var(--muted)}
.thumbnail{width:76px;height:76px;border-radius:12px}
.row:has(>.thumbnail){flex-wrap:wrap}
.thumbnail+.grow{min-width:6.5rem}
.cover{width:100%;height:auto;aspect-ratio:16/10}
img.avatar,img.thumbnail,img.cover{box-shadow:0 0 0 1px var(--border)}
header>.identity{margin-bottom:8px}
.prose{display:grid;grid-template-columns:minmax(0,1fr);gap:12px;line-height:1.6}
.prose ul,.prose ol{padding-left:1.4em;list-style:revert}
.prose h2{margin-top:8px;font-size:1.125rem}
.prose h3{font-size:1rem}
.prose a{color:var(--accent)}
.prose blockquote{padding-left:14px;border-left:3px solid var(--border);color:var(--muted)}
.buy-bar{position:sticky;bottom:0;flex-flow:row wrap;align-items:center;gap:8px 16px;
padding:12px 20px max(12px,env(safe-area-inset-bottom));border-top:1px solid var(--border);background:var(--card)}
.buy-bar p{flex:1 0 auto;font-size:1.375rem;font-weight:700}
.buy-bar .button{flex:1 1 auto}`;
