/** The home page fills the window, so it resets the sheet of the base styles. */
export const homeStyles = `
body{padding:0;background:radial-gradient(56rem 40rem at 80% 12rem,var(--tint),#0000) no-repeat}
.sheet{max-width:none;border:0;border-radius:0;background:none;box-shadow:none;overflow-x:clip}
.band{padding:56px max(20px,50% - 540px);display:grid;gap:28px}
.band>header h2{font-size:clamp(1.625rem,4vw,2.5rem);line-height:1.2;letter-spacing:-.03em}
h3{font-size:1.0625rem;line-height:1.35}
.masthead{padding-block:16px;display:flex;justify-content:space-between}
.hero{padding-block:24px 8px;gap:40px;align-items:center}
.pitch{display:grid;gap:20px;text-align:center}
.pitch h1{font-size:clamp(1.875rem,9.4vw,3.875rem);line-height:1.14;letter-spacing:-.04em}
.pitch em{display:block;color:var(--accent);font-style:normal}
.pitch>p{font-size:1.0625rem;text-wrap:pretty}
.actions,.highlights{display:flex;flex-wrap:wrap;justify-content:center;gap:12px}
.actions .button{flex:auto;padding-inline:18px}
.highlights{gap:4px 14px;font-size:.8125rem;color:var(--muted)}
.highlights li{gap:4px}
.highlights svg{color:var(--accent)}
.types,.columns{display:grid;gap:12px}
.types{grid-template-columns:1fr 1fr}
.types li:first-child{grid-column:span 2}
.types .tile{width:48px;height:48px;margin-bottom:14px;background:linear-gradient(135deg,var(--gradient));color:#FFF}
.types p{margin-top:2px;font-size:.875rem}
#steps,#promises{background:var(--card)}
.feature{padding:6px 0;display:grid;grid-template-columns:auto 1fr;align-content:start;gap:2px 16px}
.feature .tile{grid-row:span 2}
.rate{margin-right:4px;font-size:2.75rem;line-height:1;letter-spacing:-.03em;color:var(--text)}
.net{padding-top:12px;border-top:1px solid var(--border)}
#plans li:last-child{border-color:var(--accent);box-shadow:0 0 0 1px var(--accent)}
#start{background:linear-gradient(135deg,#064E3B,#047857);color:#FFF;--muted:#D1FAE5;--accent:#FFF;--on-accent:#064E3B;
--card:#0000;--text:#FFF;--border:#A7F3D0}
.legal{padding-block:32px 0;gap:8px;text-align:center;text-wrap:balance}
.operator{gap:4px}
.operator h2{font-size:inherit}
.facts,.facts>div{display:flex;flex-wrap:wrap;justify-content:center;gap:0 16px}
.facts>div{gap:0 6px}
.facts dd{color:var(--text)}
@media (prefers-reduced-motion:no-preference){html{scroll-behavior:smooth}}
@media (min-width:860px){
.band{padding-block:88px;gap:48px}
.band>header p,.pitch>p{font-size:1.1875rem}
.masthead{padding-block:20px}
.hero{padding-block:16px 40px;grid-template-columns:1fr 400px}
.pitch h1{font-size:min(4.8vw,4.25rem)}
.pitch{padding-bottom:72px;gap:28px;text-align:left}
.pitch>p{max-width:30rem}
.pitch .actions,.highlights{justify-content:start}
.highlights{font-size:.9375rem}
.actions .button{flex:none;padding-inline:28px}
.types{grid-template-columns:repeat(4,1fr);gap:16px}
.types .card,.columns .card{padding:24px}
.types p{font-size:.9375rem}
.columns{grid-template-columns:repeat(3,1fr);gap:24px}
.feature{grid-template-columns:none;justify-items:center;gap:6px;text-align:center;text-wrap:balance}
.feature .tile{margin-bottom:10px}
.legal{padding-block:40px 0;gap:8px}}`;
