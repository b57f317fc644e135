export const platformStyles = `
.contents{display:flex;flex-wrap:wrap;gap:8px}
.contents a{min-height:44px;padding:0 16px;display:flex;align-items:center;border:1px solid var(--border);border-radius:22px;
background:var(--card);font-size:.875rem;font-weight:600;text-decoration:none}
.contents a:active{background:var(--tint)}
.clause{padding-top:20px;border-top:1px solid var(--border)}
.clause h2{font-size:1.125rem}
.clause p{line-height:1.7}
.button.row{gap:8px}`;
