import { defineMessages } from '../defineMessages';

export const orders = defineMessages(
  {
    title: 'Orders',
    detailTitle: 'Order',
    paid: 'Paid',
    delivered: 'Delivered',
    refunded: 'Refunded',
    cancelled: 'Cancelled',
    emptyTitle: 'No orders yet',
    emptyMessage: 'Share your page, and each sale will appear here.',
    noMatchTitle: 'No orders with this status',
    noMatchMessage: 'Your other orders are under All.',
    showAll: 'Show all orders',
    buyer: 'Buyer',
    amount: 'Amount',
    net: 'Net',
    number: 'Order number',
    intermediaryNotice:
      'The creator is the seller of this item. Madang acts only as an intermediary.',
  },
  {
    title: '주문',
    detailTitle: '주문 상세',
    paid: '결제 완료',
    delivered: '전달 완료',
    refunded: '환불',
    cancelled: '취소',
    emptyTitle: '아직 주문이 없어요',
    emptyMessage: '페이지를 공유해 보세요. 주문이 들어오면 여기에 보여요.',
    noMatchTitle: '이 상태의 주문이 없어요',
    noMatchMessage: '다른 주문은 전체에서 볼 수 있어요.',
    showAll: '전체 주문 보기',
    buyer: '구매자',
    amount: '결제 금액',
    net: '정산 금액',
    number: '주문 번호',
    intermediaryNotice:
      '이 상품의 판매자는 크리에이터이며, 마당은 통신판매중개자로서 거래 당사자가 아니에요.',
  },
);
