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
.summary{padding:9px 14px 9px 9px}`;
