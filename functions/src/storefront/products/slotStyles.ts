import { formStyles } from '../accounts/formStyles';

/** Each radio button is transparent and covers its label, where the browser anchors its message. */
export const slotStyles = `${formStyles}
.days{display:grid;gap:20px}
.days:empty{display:none}
.days fieldset{min-width:0;padding:0;border:0}
.days legend{margin-bottom:8px;padding:0;font-size:.9375rem;font-weight:600}
.slots{display:grid;grid-template-columns:repeat(auto-fill,minmax(5.5rem,1fr));gap:8px}
.slots.wide{grid-template-columns:repeat(auto-fill,minmax(8rem,1fr))}
.slot{position:relative;display:grid}
.slot input{position:absolute;inset:0;width:100%;height:100%;opacity:0;cursor:pointer}
.slot span{padding:9px 4px;border:1px solid var(--border);border-radius:15px;background:var(--card);
color:var(--muted);font-size:.8125rem;line-height:1.35;text-align:center}
.slot b{display:block;color:var(--text);font-size:1rem;font-weight:600;font-variant-numeric:tabular-nums}
.slot :checked+span{border-color:var(--accent);box-shadow:inset 0 0 0 1.5px var(--accent)}
.slot :checked+span b{color:var(--accent)}
.slot :focus-visible+span{outline:2px solid var(--accent);outline-offset:2px}
.slot :disabled{cursor:default}
.slot :disabled+span{background:none}
.slot :disabled+span b{color:inherit;text-decoration:line-through}
.pager{margin-top:8px}
.pager .row{align-items:flex-end}
.pager .grow.button{padding-inline:8px}
.pager input{min-width:0;min-height:54px}`;
