import { limits } from '@/domain/limits';

import type { englishAccountText } from './englishAccountText';
import { koreanDeletionText } from './koreanDeletionText';

export const koreanAccountText: typeof englishAccountText = {
  deletion: koreanDeletionText,
  account: {
    'sign-in': { title: '로그인', submit: '로그인', alternative: '회원가입' },
    'sign-up': { title: '회원가입', submit: '가입하기', alternative: '이미 계정이 있어요' },
    subtitle: '구매한 콘텐츠는 마당 계정에 보관돼요.',
    receiptSubtitle: '주문을 확인하려면 결제한 계정으로 로그인해 주세요.',
    displayName: '이름',
    email: '이메일',
    password: '비밀번호',
    passwordHint: `${limits.minPasswordLength}자 이상 입력해 주세요.`,
    forgotPassword: '비밀번호를 잊으셨나요?',
    apple: 'Apple로 계속하기',
    emailAlternative: '또는 이메일로',
    policyLinks: { terms: '이용약관', separator: '과 ', privacy: '개인정보 처리방침' },
    consent: { prefix: '', suffix: '에 동의해요.' },
    appleConsent: { prefix: 'Apple로 계속하면 ', suffix: '에 동의하게 돼요.' },
  },
  passwordReset: {
    title: '비밀번호 재설정',
    subtitle: '새 비밀번호를 정할 수 있는 링크를 보내 드려요.',
    submit: '링크 보내기',
    backToSignIn: '로그인으로 돌아가기',
    sentTitle: '메일함을 확인해 주세요',
    sentBody: (email) =>
      `${email} 주소로 가입한 계정이 있다면 링크가 곧 도착해요. 새 비밀번호를 정한 뒤 여기로 돌아와 로그인해 주세요.`,
    helpTitle: '몇 분이 지나도 메일이 오지 않나요?',
    helpBody:
      '스팸함과 입력한 주소를 확인해 주세요. Apple로 가입했다면 비밀번호 없이 Apple로 계속하면 돼요.',
    retry: '링크 다시 요청하기',
  },
  signInNotices: {
    'password-reset': {
      title: '새 비밀번호로 로그인해 주세요',
      body: '마당 앱에서도 같은 비밀번호를 사용해요.',
    },
    'apple-cancelled': {
      title: 'Apple 로그인을 취소했어요',
      body: '다시 시도하거나 이메일로 로그인해 주세요.',
    },
    'apple-expired': {
      title: 'Apple 로그인이 만료됐어요',
      body: '쿠키를 허용하고 이 브라우저에서 다시 시도해 주세요.',
    },
    'apple-refused': {
      title: 'Apple 계정을 확인하지 못했어요',
      body: '다시 시도하거나 이메일로 로그인해 주세요.',
    },
    'email-in-use': {
      title: '이미 가입한 계정이 있어요',
      body: 'Apple 계정과 같은 이메일로 가입돼 있어요. 아래에서 비밀번호로 로그인하거나 비밀번호를 재설정해 주세요.',
    },
    'account-disabled': {
      title: '이용이 정지된 계정이에요',
      body: '자세한 내용은 페이지 아래 고객센터로 문의해 주세요.',
    },
    'rate-limited': { title: '시도가 너무 많아요', body: '1분 뒤에 다시 시도해 주세요.' },
    unreachable: { title: '지금은 로그인할 수 없어요', body: '잠시 후 다시 시도해 주세요.' },
  },
  formErrors: {
    invalid: '입력한 내용을 확인해 주세요.',
    'email-invalid': 'name@example.com 형식으로 입력해 주세요.',
    'password-required': '비밀번호를 입력해 주세요.',
    'password-wrong': '비밀번호가 맞지 않아요.',
    'password-too-short': `${limits.minPasswordLength}자 이상 입력해 주세요.`,
    'password-too-long': `${limits.maxPasswordLength}자까지 쓸 수 있어요.`,
    'display-name-required': '크리에이터에게 보일 이름을 입력해 주세요.',
    'display-name-too-long': `${limits.maxDisplayNameLength}자까지 쓸 수 있어요.`,
    'terms-required': '계속하려면 약관에 동의해 주세요.',
    'wrong-credentials': '이메일 또는 비밀번호가 맞지 않아요.',
    'email-in-use': '이미 가입된 이메일이에요. 로그인해 주세요.',
    'account-disabled': '이용이 정지된 계정이에요.',
    'rate-limited': '시도가 너무 많아요. 1분 뒤에 다시 시도해 주세요.',
    unreachable: '지금은 로그인할 수 없어요. 잠시 후 다시 시도해 주세요.',
    'reset-unreachable': '지금은 메일을 보낼 수 없어요. 잠시 후 다시 시도해 주세요.',
  },
};
