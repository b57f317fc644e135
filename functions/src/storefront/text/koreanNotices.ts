import type { NoticeName } from '../notices/notices';

export const koreanNotices: Record<NoticeName, { title: string; body: string }> = {
  'not-found': {
    title: '페이지를 찾을 수 없어요',
    body: '주소가 정확한지 확인해 주세요. 삭제된 페이지일 수도 있어요.',
  },
  'request-refused': {
    title: '요청을 처리할 수 없어요',
    body: '이전 페이지로 돌아가 새로고침한 뒤 다시 보내 주세요.',
  },
  'other-account': {
    title: '다른 계정의 주문이에요',
    body: '결제한 계정으로 변경해 주세요. 다시 결제하지 않아도 돼요.',
  },
  'purchase-not-found': {
    title: '이 계정에 없는 구매 내역이에요',
    body: '다른 계정으로 결제했다면 계정을 변경해 주세요. 환불된 상품의 영수증은 구매 내역에서 볼 수 있어요.',
  },
  'download-refused': {
    title: '내려받을 수 없는 파일이에요',
    body: '크리에이터가 파일을 교체했거나 다른 계정으로 구매한 파일일 수 있어요. 최신 파일은 구매 내역에 있어요.',
  },
  'server-error': {
    title: '문제가 생겼어요',
    body: '일시적인 오류예요. 잠시 후 다시 시도해 주세요.',
  },
  'too-many-attempts': { title: '시도가 너무 많아요', body: '1분 뒤에 다시 시도해 주세요.' },
  'payment-unavailable': {
    title: '지금은 결제할 수 없어요',
    body: '결제된 금액은 없어요. 나중에 다시 시도해 주세요.',
  },
  processing: {
    title: '결제 결과를 기다리고 있어요',
    body: '결제가 확인되면 보관함에 상품이 담겨요. 확인되지 않으면 금액이 청구되지 않아요.',
  },
  'not-for-sale': {
    title: '판매하지 않는 상품이에요',
    body: '지금은 구매할 수 없어요. 이전에 구매했다면 보관함에서 계속 볼 수 있어요.',
  },
  'own-product': {
    title: '내가 판매하는 상품이에요',
    body: '방문자는 여기서 구매할 수 있지만, 본인 상품은 구매할 수 없어요.',
  },
  'already-owned': {
    title: '이미 구매한 상품이에요',
    body: '마당 앱의 보관함에 있어요. 중복으로 결제되지 않았어요.',
  },
  'price-changed': {
    title: '가격이 바뀌었어요',
    body: '결제하는 사이에 가격이 변경됐어요. 결제된 금액은 없어요.',
  },
  'discount-unavailable': {
    title: '할인 코드를 쓸 수 없게 됐어요',
    body: '결제하는 사이에 코드가 만료, 소진 또는 중지됐어요. 결제된 금액은 없어요.',
  },
  'account-unavailable': {
    title: '구매할 수 없는 계정이에요',
    body: '삭제됐거나 가입이 끝나지 않은 계정이에요. 결제된 금액은 없어요.',
  },
  'duplicate-payment': {
    title: '이미 결제 중인 상품이에요',
    body: '먼저 진행한 결제가 있어 이번 결제는 취소했어요.',
  },
  'slot-required': {
    title: '시간을 먼저 골라 주세요',
    body: '예약할 수 있는 시간을 고른 뒤 결제를 진행해 주세요.',
  },
  'slot-changed': {
    title: '예약 시간이 바뀌었어요',
    body: '크리에이터가 시간을 옮기거나 삭제했어요. 결제된 금액은 없어요.',
  },
  'slot-closed': {
    title: '예약 접수가 끝난 시간이에요',
    body: '시작이 임박했거나 이미 지난 시간이에요. 결제된 금액은 없어요.',
  },
  'sold-out': {
    title: '예약이 마감됐어요',
    body: '다른 분이 마지막 자리를 예약했어요. 결제된 금액은 없어요.',
  },
  'brief-invalid': {
    title: '답변을 확인해 주세요',
    body: '결제하기 전에 요청서를 다시 확인해 주세요. 결제된 금액은 없어요.',
  },
  cancelled: {
    title: '결제를 취소했어요',
    body: '결제된 금액은 없어요. 언제든 이어서 진행할 수 있어요.',
  },
  declined: {
    title: '결제가 승인되지 않았어요',
    body: '결제된 금액은 없어요. 다시 시도하거나 다른 결제 수단을 이용해 주세요.',
  },
  expired: {
    title: '결제 시간이 지났어요',
    body: '시간 안에 결제가 끝나지 않았어요. 결제된 금액은 없어요.',
  },
};
