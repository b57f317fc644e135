/** The rules that every page carries. */
export const baseStyles = `
*{box-sizing:border-box;margin:0}
html{background:var(--bottom);-webkit-text-size-adjust:100%}
body{min-height:100vh;min-height:100dvh;display:flex;flex-direction:column;align-items:center;
background:linear-gradient(var(--top),var(--bottom) 40rem);color:var(--text);
font:1rem/1.5 -apple-system,BlinkMacSystemFont,"Segoe UI",Roboto,"Apple SD Gothic Neo","Malgun Gothic","Noto Sans CJK KR",sans-serif;
word-break:keep-all;overflow-wrap:anywhere}
a{color:inherit}
ul,ol{padding:0;list-style:none}
img,svg{display:block;flex:none;object-fit:cover}
h1{font-size:1.5rem;line-height:1.3;letter-spacing:-.02em}
h2{font-size:1rem}
:focus-visible{outline:2px solid var(--accent);outline-offset:2px}
.sheet{flex:1;width:100%;max-width:600px;display:flex;flex-direction:column}
main{flex:1;display:flex;flex-direction:column}
.stack{display:flex;flex-direction:column;gap:20px;padding:20px}
.group{display:grid;gap:8px}
.list{display:grid;gap:12px}
.row{display:flex;align-items:center;gap:12px}
.grow{flex:1;min-width:0}
.centered{display:grid;justify-items:center;gap:8px;text-align:center;text-wrap:balance}
.muted{color:var(--muted)}
.detail{font-size:.8125rem;color:var(--muted)}
.strong{font-weight:600;line-height:1.35}
.price{font-weight:700;color:var(--accent);font-variant-numeric:tabular-nums}
.price small{font-weight:400}
.card{padding:16px;border:1px solid var(--border);border-radius:20px;background:var(--card)}
.tile,.placeholder{flex:none;display:grid;place-items:center}
.tile{width:42px;height:42px;border-radius:12px;background:var(--tint);color:var(--accent)}
.button{min-height:54px;padding:10px 24px;display:flex;align-items:center;justify-content:center;
border:1px solid var(--accent);border-radius:15px;background:var(--accent);color:var(--on-accent);
font:inherit;font-weight:600;text-align:center;text-decoration:none;cursor:pointer}
.button.secondary{border-color:var(--border);background:var(--card);color:var(--text)}
.text-button{flex:none;min-height:44px;padding:0;display:inline-flex;align-items:center;border:0;background:none;
color:var(--accent);font:inherit;font-weight:600;text-decoration:none;cursor:pointer}
.button:active{transform:scale(.985)}
.text-button:active,.identity:active{opacity:.7}
.identity{min-height:44px;align-self:flex-start;font-weight:600;text-decoration:none}
.icon{fill:currentColor;stroke:currentColor;stroke-width:0}
.ionicon-fill-none{fill:none}
.ionicon-stroke-width{stroke-width:32px}
.avatar{width:32px;height:32px;border-radius:50%;font-size:14px;font-weight:700}
.thumbnail{width:76px;height:76px;border-radius:12px}
.row:has(>.thumbnail){flex-wrap:wrap}
.thumbnail+.grow{min-width:6.5rem}
.cover{width:100%;aspect-ratio:16/9}
img.avatar,img.thumbnail,img.cover{background:var(--tint);box-shadow:0 0 0 1px var(--border)}
footer{padding:16px 12px 12px;font-size:.75rem;color:var(--muted);text-align:center;text-wrap:balance}
footer>a{display:inline-block;min-width:44px;padding:13px 7px}
footer p a{padding:14px 0;white-space:nowrap}
@media (hover:hover){.button:hover{filter:brightness(.96)}}
@media (prefers-reduced-motion:no-preference){.button{transition:transform .12s}}
@media (min-width:720px){
body{padding:48px 0;background:radial-gradient(60rem 32rem at 50% 0,var(--tint),transparent) var(--bottom)}
.sheet{flex:none;min-height:640px;overflow:clip;border:1px solid var(--border);border-radius:28px;
background:linear-gradient(var(--top),var(--bottom) 40rem);box-shadow:0 24px 64px -24px rgb(0 0 0/.22)}
.stack{padding:28px 40px}}`;
