import type { englishLibraryText } from './englishLibraryText';

export const koreanLibraryText: typeof englishLibraryText = {
  purchases: {
    title: '구매 내역',
    signOut: '로그아웃',
    emptyTitle: '아직 구매한 상품이 없어요',
    emptyBody: '구매한 상품이 여기에 모여요. 다른 이메일로 결제했다면 계정을 변경해 주세요.',
    older: '이전 내역',
    newest: '최근 내역',
    files: '파일',
    download: '내려받기',
    receipts: '영수증',
    lectureNote: '강의는 마당 앱에서 볼 수 있어요. 보던 곳부터 이어서 재생돼요.',
    monthlyPrice: '월 이용료',
    joinedAt: '가입일',
    activeUntil: '이용 기한',
    endedAt: '종료일',
    cancel: '멤버십 해지',
    rejoin: '다시 가입하기',
    statuses: {
      renewing: '이용 중',
      retrying: '결제 실패',
      cancelled: '해지됨',
      ended: '종료됨',
    },
    statusNotes: {
      renewing: '가입할 때의 가격으로 매달 자동 결제돼요.',
      retrying:
        '하루에 한 번 다시 결제를 시도해요. 카드 잔액이나 한도를 확인해 주세요. 다른 카드를 쓰려면 해지한 뒤 현재 가격으로 다시 가입해야 해요.',
      cancelled: '더 이상 결제되지 않아요. 이미 결제한 기간까지는 계속 이용할 수 있어요.',
      ended: '더 이상 결제되지 않고, 멤버 전용 글은 잠겨 있어요.',
    },
  },
  cancellation: {
    title: '멤버십을 해지할까요?',
    noCharge: '더 이상 결제되지 않고, 등록된 결제 수단은 삭제돼요.',
    accessUntil: (time) => `멤버 전용 글은 ${time}(KST)까지 볼 수 있어요.`,
    accessEndsNow: '결제한 기간이 이미 지나서 해지하면 바로 이용이 끝나요.',
    rejoin: '이용이 끝난 뒤에는 그때의 가격으로 다시 가입할 수 있어요.',
    keep: '계속 이용하기',
  },
};
