import { html, raw } from 'hono/html';

import { formatKrw } from '@/domain/price';
import type { PaymentRequest } from '@/functions/src/adapters/PaymentGateway';

const translations = {
  en: {
    title: 'Test payment',
    notice: 'No money moves. Choose how this payment ends.',
    card: 'Test card',
    approve: 'Approve',
    decline: 'Decline',
    timeout: 'Time out',
    cancel: 'Cancel',
    recurring: 'This card is saved and charged every month.',
  },
  ko: {
    title: '테스트 결제',
    notice: '실제로 결제되지 않아요. 결제 결과를 선택하세요.',
    card: '테스트 카드',
    approve: '승인',
    decline: '거절',
    timeout: '시간 초과',
    cancel: '취소',
    recurring: '이 카드가 등록되고 매달 자동으로 결제돼요.',
  },
};

const STYLESHEET = `
*{box-sizing:border-box;margin:0}
body{min-height:100dvh;display:flex;align-items:center;justify-content:center;padding:20px;background:#EEF1F6;color:#111827;font:16px/1.5 -apple-system,"Segoe UI",Roboto,"Noto Sans CJK KR",sans-serif}
main{width:100%;max-width:400px;display:grid;gap:20px;padding:24px;border-radius:24px;background:#FFF;overflow-wrap:anywhere}
header{padding:12px 16px;border-radius:14px;background:#FEF3C7;color:#92400E;font-size:14px}
h1{font-size:16px}
.amount{font-size:34px;font-weight:700}
.card{min-height:170px;display:grid;align-content:space-between;padding:20px;border-radius:18px;background:linear-gradient(135deg,#1E3A8A,#2563EB);color:#FFF;font-weight:600}
.card span:last-child{font-size:19px;letter-spacing:.1em}
form{display:grid;grid-template-columns:repeat(3,1fr);gap:10px}
button{min-height:52px;padding:0;white-space:nowrap;border:0;border-radius:15px;background:#EFF0F3;color:inherit;font:inherit;font-weight:600;cursor:pointer}
button:first-child{grid-column:span 3;background:#1D4ED8;color:#FFF}
button:active{opacity:.8}`;

export function renderPaymentPage(request: PaymentRequest) {
  const { language, productTitle, amountKrw, isRecurring } = request;
  const text = translations[language];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>${text.title}</title>
        ${raw(`<style>${STYLESHEET}</style>`)}
      </head>
      <body>
        <main>
          <header>
            <h1>${text.title}</h1>
            <p>${text.notice}</p>
          </header>
          <div>
            <p>${productTitle}</p>
            <p class="amount">${formatKrw(amountKrw)}</p>
            ${isRecurring && html`<p>${text.recurring}</p>`}
          </div>
          <p class="card"><span>${text.card}</span><span>•••• •••• •••• 0000</span></p>
          <form method="post">
            <button name="decision" value="approve">${text.approve}</button>
            <button name="decision" value="decline">${text.decline}</button>
            <button name="decision" value="cancel">${text.cancel}</button>
            <button name="decision" value="timeout">${text.timeout}</button>
          </form>
        </main>
      </body>
    </html>`;
}
