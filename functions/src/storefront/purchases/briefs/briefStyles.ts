import { formStyles } from '../../accounts/formStyles';

export const briefStyles = `${formStyles}
.question{display:grid;gap:6px}
.question label{font-size:.9375rem;font-weight:600;line-height:1.4;white-space:pre-line}
.question label span{font-weight:400}
.question textarea{width:100%;min-height:6rem;max-height:24rem;field-sizing:content;padding:12px 16px;resize:vertical;
border:1px solid var(--border);border-radius:14px;background:var(--card);color:inherit;font:inherit}
.question textarea:focus{outline-offset:-1px}
.question textarea[aria-invalid=true]{border-color:var(--danger);outline-color:var(--danger)}
.alert{padding:12px 16px;border-radius:14px;background:var(--tint);font-size:.875rem;font-weight:600}`;
