import { defineMessages } from '../defineMessages';

export const moderation = defineMessages(
  {
    reportTitle: 'Report this conversation',
    category: "What's wrong?",
    fraud: 'Scam or fraud',
    copyright: 'Copyright',
    harassment: 'Harassment',
    explicit: 'Sexual or violent',
    spam: 'Spam',
    other: 'Something else',
    details: 'Details',
    evidenceNotice:
      "Madang staff will see the last %{messageCount} messages, with their images. The other person isn't told.",
    sendReport: 'Send report',
    reportSent: 'Report sent. Thank you for telling us.',
    discardText: 'Discard what you wrote?',
    takenDown: 'Taken down',
    productTakenDown: 'Madang took this product down',
    pageTakenDown: 'Madang took your page down',
    takedownReason: 'Reason: %{reason}',
    productTakedownEffect:
      "It can't be sold until Madang restores it. Buyers keep what they bought.",
    pageTakedownEffect:
      'Nobody can visit it or buy from it until Madang restores it. Buyers keep what they bought.',
    contactMadang: 'Contact Madang',
  },
  {
    reportTitle: '이 대화 신고하기',
    category: '어떤 문제인가요?',
    fraud: '사기',
    copyright: '저작권 침해',
    harassment: '괴롭힘·혐오',
    explicit: '음란·폭력',
    spam: '스팸',
    other: '기타',
    details: '자세한 내용',
    evidenceNotice:
      '최근 메시지 %{messageCount}개와 첨부된 사진이 마당 운영진에게 전달돼요. 상대방에게는 알리지 않아요.',
    sendReport: '신고하기',
    reportSent: '신고를 접수했어요. 알려 주셔서 고마워요.',
    discardText: '작성한 내용을 버릴까요?',
    takenDown: '게시 중단',
    productTakenDown: '마당이 이 상품의 게시를 중단했어요',
    pageTakenDown: '마당이 페이지의 게시를 중단했어요',
    takedownReason: '사유: %{reason}',
    productTakedownEffect:
      '마당이 복구하기 전에는 판매할 수 없어요. 구매자는 구매한 상품을 계속 이용할 수 있어요.',
    pageTakedownEffect:
      '마당이 복구하기 전에는 방문하거나 구매할 수 없어요. 구매자는 구매한 상품을 계속 이용할 수 있어요.',
    contactMadang: '마당에 문의',
  },
);
