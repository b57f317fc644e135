import { briefStyles } from '../briefs/briefStyles';

/** For the pages about a paid order. The refund form has the fields of a brief. */
export const orderStyles = `${briefStyles}
.note{font-size:.9375rem}
.card.links{padding:4px 16px}
.links li+li{border-top:1px solid var(--border)}
.links a{min-height:52px;padding:12px 0;text-decoration:none;font-variant-numeric:tabular-nums}
.links a:active{opacity:.7}
.moved{margin-top:4px;color:var(--accent);font-weight:600}
.refund>summary{display:flex;justify-content:center;list-style:none}
.refund>summary::-webkit-details-marker{display:none}
.refund>form{margin:4px 0 8px}
.text-button.support{color:var(--muted);font-size:.875rem;font-weight:400;text-decoration:underline}
@media (hover:hover){.links a:hover{color:var(--accent)}}`;
