import { limits } from '@/domain/limits';

import type { englishMessageText } from './englishMessageText';

function formatLengthError(maxLength: number, length: number): string {
  return `${maxLength.toLocaleString('ko')}자까지 쓸 수 있어요. 지금은 ${length.toLocaleString('ko')}자예요.`;
}

export const koreanMessageText: typeof englishMessageText = {
  report: {
    link: '신고',
    pageTitle: '이 페이지 신고하기',
    productTitle: '이 상품 신고하기',
    subtitle: '모든 신고는 마당 운영진이 확인해요. 신고한 사람은 크리에이터에게 알리지 않아요.',
    category: '어떤 문제인가요?',
    categories: {
      fraud: '사기',
      copyright: '저작권 침해',
      harassment: '괴롭힘·혐오',
      explicit: '음란·폭력',
      spam: '스팸',
      other: '기타',
    },
    details: '자세한 내용',
    detailsHint: '어디에서 무엇을 보셨나요? 저작권 침해라면 원본 링크도 적어 주세요.',
    email: '이메일 (선택)',
    emailHint: '신고 내용을 더 여쭤볼 때만 사용해요.',
    categoryRequired: '어떤 문제인지 골라 주세요.',
    detailsRequired: '어떤 일이 있었는지 알려 주세요.',
    detailsTooLong: (length) => formatLengthError(limits.maxReasonLength, length),
    submit: '신고하기',
    sentTitle: '신고를 접수했어요',
    sentBody: '알려 주셔서 고마워요. 운영진이 확인하고, 규정에 어긋나면 게시를 중단할게요.',
  },
  question: {
    title: '크리에이터에게 문의',
    linkDetail: '답변은 마당 앱으로 도착해요',
    subtitle: (sellerName) => `${sellerName} 님의 답변은 마당 앱으로 도착해요.`,
    label: '문의 내용',
    hint: '크리에이터에게는 이름만 보이고, 이메일은 보이지 않아요.',
    required: '문의 내용을 입력해 주세요.',
    tooLong: (length) => formatLengthError(limits.maxMessageLength, length),
    submit: '문의 보내기',
    signIn: '로그인하고 보내기',
    signInSubtitle: '로그인하면 문의를 보내고 답변을 받을 수 있어요.',
    sentTitle: '문의를 보냈어요',
    sentBody: '답변은 마당 앱의 내 문의로 도착해요. 앱에서도 같은 계정으로 로그인해 주세요.',
    openApp: '앱 열기',
    backToProduct: '상품으로 돌아가기',
  },
  sendFailures: {
    'rate-limited': '시도가 너무 많아요. 1분 뒤에 다시 보내 주세요. 작성한 내용은 그대로 있어요.',
    'own-product': '본인 상품에는 문의할 수 없어요.',
    'account-deleted': '삭제된 계정이에요. 다른 계정으로 바꾼 뒤 보내 주세요.',
    'inquiry-blocked': '이 크리에이터에게는 메시지를 보낼 수 없어요.',
    'inquiry-closed': '이 크리에이터는 더 이상 메시지를 받을 수 없어요.',
    unexpected: '보내지 못했어요. 작성한 내용은 그대로 있으니 다시 시도해 주세요.',
  },
};
