import { defineMessages } from '../defineMessages';

export const billing = defineMessages(
  {
    offlineTitle: 'Connect to see prices',
    offlineMessage: 'Prices and payments come from the app store, which needs a connection.',
    unavailableTitle: 'The store is unavailable',
    slow: 'This is taking longer than usual. You can leave this screen: anything you pay for is added automatically.',
    cancelled: 'Purchase cancelled. Nothing has changed.',
    failed: '%{reason} Nothing has changed.',
    pending:
      'The store is waiting for this payment to be approved. It will be added as soon as it is.',
    delayed:
      'The store has a purchase that Madang hasn’t confirmed yet. It will be added automatically, so there’s no need to buy it again.',
    inactive: 'The store says this subscription isn’t active.',
    restored: 'Your purchases are restored.',
    nothingToRestore: 'This store account has no active plan to restore.',
    planUpdated: 'Your plan is updated.',
    creditAdded: '%{amount} of ad credit added.',
  },
  {
    offlineTitle: '인터넷에 연결해 주세요',
    offlineMessage: '가격 확인과 결제는 앱 스토어를 거치기 때문에 연결이 필요해요.',
    unavailableTitle: '스토어를 이용할 수 없어요',
    slow: '평소보다 오래 걸리고 있어요. 화면을 나가도 결제한 항목은 자동으로 반영돼요.',
    cancelled: '구매를 취소했어요. 변경된 내용은 없어요.',
    failed: '%{reason} 변경된 내용은 없어요.',
    pending: '스토어에서 결제 승인을 기다리고 있어요. 승인되면 바로 반영돼요.',
    delayed: '아직 확인하지 못한 구매가 있어요. 자동으로 반영되니 다시 구매하지 않아도 돼요.',
    inactive: '스토어에서 이용 중이 아닌 구독으로 확인됐어요.',
    restored: '구매 내역을 복원했어요.',
    nothingToRestore: '이 스토어 계정에는 복원할 플랜이 없어요.',
    planUpdated: '플랜에 반영했어요.',
    creditAdded: '광고 크레딧 %{amount}을 충전했어요.',
  },
);
