import { orderStyles } from '../orders/orderStyles';

export const libraryStyles = `${orderStyles}
.spread{justify-content:space-between}
.back{gap:4px;margin:0 0 -8px -4px}
.empty{padding:48px 0 16px}
h1.compact{font-size:1.25rem}
.card.purchase{flex-wrap:nowrap;padding:12px;text-decoration:none}
.purchase .grow{min-width:0;display:grid;justify-items:start;gap:3px}
.purchase>.icon,.links a>.icon{color:var(--muted)}
.purchase:active{opacity:.7}
.badge{padding:2px 10px;border-radius:12px;background:var(--tint);color:var(--accent);font-size:.75rem;font-weight:600}
.badge.retrying{background:var(--danger);color:var(--card)}
.badge.cancelled,.badge.ended{background:none;box-shadow:inset 0 0 0 1px var(--border);color:var(--muted)}
.button.destructive{border-color:var(--danger);background:var(--danger);color:var(--card)}
@media (max-width:374px){.purchase>.icon{display:none}.purchase>.thumbnail{width:56px;height:56px}}
@media (hover:hover){.purchase:hover{border-color:var(--accent)}}`;
