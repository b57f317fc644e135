import { limits } from '@/domain/limits';

import { defineMessages } from '../defineMessages';

const redirectDays = limits.handleRedirectDays;

export const handle = defineMessages(
  {
    header: 'Start selling',
    title: 'Choose your handle',
    subtitle: "It's the address that you'll put in your social profiles.",
    label: 'Handle',
    hint: `${limits.minHandleLength}–${limits.maxHandleLength} letters, digits, dots or underscores`,
    checking: 'Checking…',
    available: 'Handle available',
    checkFailed: "Couldn't check this handle. %{reason}",
    address: 'Your public address',
    placeholder: 'yourname',
    current: 'This is your current handle',
    change: 'Change handle',
    changeTitle: 'Choose a new handle',
    changeSubtitle: 'Your page, products and orders stay as they are.',
    changeOffline: "You're offline. Connect to change your handle.",
    redirectTitle: `For ${redirectDays} days`,
    redirectDetail:
      'Links to @%{currentHandle} lead to your new address, and only you can take it back.',
    releaseTitle: `After ${redirectDays} days`,
    releaseDetail: 'Old links and QR codes stop working, and anyone can take the old handle.',
    confirmTitle: 'Change to @%{handle}?',
    confirmMessage: `Printed QR codes and profile links with @%{currentHandle} stop working after ${redirectDays} days, and someone else can then take that handle.`,
    confirm: 'Change it',
    changed: 'Your handle is now @%{handle}',
  },
  {
    header: '판매 시작하기',
    title: '페이지 아이디를 정해 주세요',
    subtitle: 'SNS 프로필에 넣을 내 페이지의 주소가 돼요.',
    label: '아이디',
    hint: `영문, 숫자, 밑줄(_), 마침표(.)로 ${limits.minHandleLength}~${limits.maxHandleLength}자`,
    checking: '확인하는 중…',
    available: '사용할 수 있는 아이디예요',
    checkFailed: '아이디를 확인하지 못했어요. %{reason}',
    address: '내 페이지 주소',
    placeholder: 'yourname',
    current: '지금 쓰고 있는 아이디예요',
    change: '아이디 변경',
    changeTitle: '새 아이디를 정해 주세요',
    changeSubtitle: '페이지와 상품, 주문 내역은 그대로 남아요.',
    changeOffline: '오프라인이에요. 아이디를 바꾸려면 인터넷에 연결해 주세요.',
    redirectTitle: `${redirectDays}일 동안`,
    redirectDetail:
      '@%{currentHandle} 링크는 새 주소로 연결되고, 이전 아이디는 나만 다시 쓸 수 있어요.',
    releaseTitle: `${redirectDays}일이 지나면`,
    releaseDetail: '이전 링크와 QR 코드는 연결되지 않고, 누구나 이전 아이디를 쓸 수 있어요.',
    confirmTitle: '@%{handle} 아이디로 바꿀까요?',
    confirmMessage: `@%{currentHandle} 주소로 인쇄한 QR 코드와 프로필 링크는 ${redirectDays}일 뒤에 연결이 끊기고, 다른 사람이 그 아이디를 쓸 수 있어요.`,
    confirm: '바꾸기',
    changed: '@%{handle} 아이디로 바꿨어요',
  },
);
