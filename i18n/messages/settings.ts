import { defineMessages } from '../defineMessages';

export const settings = defineMessages(
  {
    title: 'Settings',
    saved: 'Name saved',
    sellerDetails: 'Seller details',
    sellerDetailsSummary: 'Legal details and payout account',
    downloadsSummary: '%{size} on this phone',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'Downloads are removed from this phone. Your purchases stay in your account.',
    signOutUnsentMessage: {
      one: "1 change hasn't been sent and will be lost. Connect first to keep it.",
      other: "%{count} changes haven't been sent and will be lost. Connect first to keep them.",
    },
    version: 'Madang %{version}',
  },
  {
    title: '설정',
    saved: '이름을 저장했어요',
    sellerDetails: '판매자 정보',
    sellerDetailsSummary: '판매자 신원과 정산 계좌',
    downloadsSummary: '이 휴대폰에서 %{size} 사용 중',
    signOut: '로그아웃',
    signOutTitle: '로그아웃할까요?',
    signOutMessage: '이 휴대폰에 내려받은 파일이 삭제돼요. 구매 내역은 계정에 그대로 남아요.',
    signOutUnsentMessage:
      '아직 전송하지 못한 변경 %{count}건이 사라져요. 남기려면 먼저 인터넷에 연결해 주세요.',
    version: '마당 %{version}',
  },
);
