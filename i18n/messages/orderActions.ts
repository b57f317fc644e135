import { defineMessages } from '../defineMessages';

export const orderActions = defineMessages(
  {
    offline: 'Connect to the internet to change this order.',
    markDelivered: 'Mark delivered',
    deliveryIntro:
      "%{buyer} gets your note and files in their Library. Both are optional, and you can't change them afterwards.",
    note: 'Note to the buyer',
    notePlaceholder: 'What you made, and how to use it',
    confirmDelivery: 'Deliver now',
    waitingForUploads: {
      one: 'You can deliver once the file has uploaded.',
      other: 'You can deliver once %{count} files have uploaded.',
    },
    deliverOffline: 'Connect to deliver. Your draft is saved on this phone.',
    delivered: 'Delivered to %{buyer}',
    move: 'Move',
    moveTitle: 'Move booking',
    chooseTime: 'Choose a new time',
    moveIntro: 'Agree on it with %{buyer} first. Times are in Korea time.',
    moveTo: 'Move to %{time}',
    moved: 'Booking moved. %{buyer} has been notified.',
    noSlotsTitle: 'No other free times',
    noSlotsMessage: 'Add a time to this product, then move the booking to it.',
    addTimes: 'Add times',
  },
  {
    offline: '주문을 변경하려면 인터넷에 연결해 주세요.',
    markDelivered: '전달 완료하기',
    deliveryIntro:
      '메시지와 파일은 %{buyer} 님의 보관함으로 전달돼요. 둘 다 선택 사항이며, 전달한 뒤에는 바꿀 수 없어요.',
    note: '구매자에게 보낼 메시지',
    notePlaceholder: '작업한 내용과 사용 방법을 적어 주세요',
    confirmDelivery: '전달하기',
    waitingForUploads: '파일 %{count}개의 업로드가 끝나면 전달할 수 있어요.',
    deliverOffline: '전달하려면 인터넷에 연결해 주세요. 작성한 내용은 휴대폰에 저장돼요.',
    delivered: '%{buyer} 님에게 전달했어요',
    move: '시간 변경',
    moveTitle: '예약 시간 변경',
    chooseTime: '새 시간 선택',
    moveIntro: '%{buyer} 님과 먼저 상의해 주세요. 한국 시간 기준이에요.',
    moveTo: '%{time} 예약으로 변경',
    moved: '예약을 변경하고 %{buyer} 님에게 알렸어요.',
    noSlotsTitle: '비어 있는 다른 시간이 없어요',
    noSlotsMessage: '상품에 시간을 추가하면 그 시간으로 예약을 옮길 수 있어요.',
    addTimes: '시간 추가하기',
  },
);
