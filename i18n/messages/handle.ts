import { limits } from '@/domain/limits';

import { defineMessages } from '../defineMessages';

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
  },
);
