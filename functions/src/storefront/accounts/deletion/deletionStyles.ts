export const deletionStyles = `
.consequence{align-items:flex-start}
.consequence>.icon{color:var(--muted)}
.blocker{text-decoration:none}
.blocker:active{opacity:.7}
.in-app{font-weight:600;color:var(--accent)}
.banner{font-size:.875rem;font-weight:600}
.banner[role=note]{border-color:#FDE68A;background:#FEF3C7;color:#92400E}
.button.danger{border-color:var(--danger);background:var(--danger);color:var(--card)}`;
