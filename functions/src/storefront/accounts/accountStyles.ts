/** Apple's guidelines fix its button's colours, and set the title at 43% of the height. */
export const accountStyles = `
.account{gap:16px}
.account .button,.apple-button{min-height:52px}
.apple-button{width:100%;padding:0 12px;display:flex;align-items:center;justify-content:center;gap:6px;border:0;border-radius:15px;
background:#000;color:#FFF;font:inherit;font-size:22px;font-weight:500;letter-spacing:-.02em;white-space:nowrap;cursor:pointer}
.apple-button.on-dark{background:#FFF;color:#000}
.apple-button svg{margin-top:-4px}
.apple-button:active{opacity:.8}
.separator{display:flex;align-items:center;gap:12px}
.separator::before,.separator::after{content:"";flex:1;border-top:1px solid var(--border)}
.forgot{margin:-12px 0 -8px;justify-self:end;font-size:.875rem}
.banner{padding:14px 16px;display:flex;gap:10px;border:1px solid var(--border);border-radius:14px;background:var(--tint)}
.banner[role=alert]{border-color:currentColor;background:var(--card);color:var(--danger)}`;
