export const purchaseStyles = `
.facts{display:grid;gap:10px;font-size:.9375rem}
.facts>div{display:flex;flex-wrap:wrap;justify-content:space-between;gap:0 16px}
.facts dt{flex:none;color:var(--muted)}
.facts dd{font-weight:600}
.stacked .facts{gap:14px}
.stacked .facts>div{display:block}
.stacked dt{font-size:.8125rem}
.terms{margin-top:8px;padding-left:1.2em;list-style:disc}
.divided{margin-bottom:16px;padding-bottom:16px;border-bottom:1px solid var(--border)}
.nowrap{white-space:nowrap}
.verbatim{white-space:pre-wrap}
.card .text-button{min-width:44px;justify-content:flex-end}
.inset{margin:-10px 0}
@media (max-width:374px){.email{font-size:.875rem}}`;
