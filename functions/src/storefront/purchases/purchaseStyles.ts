export const purchaseStyles = `
.facts{display:grid;gap:10px;font-size:.9375rem}
.facts>div{display:flex;flex-wrap:wrap;justify-content:space-between;gap:0 16px}
.facts dt{flex:none;color:var(--muted)}
.facts dd{font-weight:600}
.terms{margin-top:8px;padding-left:1.2em;list-style:disc}
.divided{margin-top:16px;padding-top:16px;border-top:1px solid var(--border)}`;
