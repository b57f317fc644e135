export const formStyles = `
.fields{display:grid;gap:16px}
.field{display:grid;gap:6px}
.field>label{font-size:.8125rem;font-weight:600;color:var(--muted)}
.field>input{width:100%;min-height:52px;padding:10px 16px;border:1px solid var(--border);
border-radius:14px;background:var(--card);color:inherit;font:inherit}
.field>input:focus{outline-offset:-1px}
.field>input[aria-invalid=true]{border-color:var(--danger);outline-color:var(--danger)}
.consent{min-height:44px;font-size:.875rem}
.consent input{flex:none;width:22px;height:22px;accent-color:var(--accent)}
.error{font-size:.8125rem;font-weight:600;color:var(--danger)}
.facts{display:grid;gap:10px;font-size:.9375rem}
.facts>div{display:flex;flex-wrap:wrap;justify-content:space-between;gap:0 16px}
.facts dt{flex:none;color:var(--muted)}
.facts dd{font-weight:600}
.terms{margin-top:8px;padding-left:1.2em;list-style:disc}
.divided{margin-top:16px;padding-top:16px;border-top:1px solid var(--border)}`;
