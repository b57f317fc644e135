import { limits } from '@/domain/limits';

import type { englishAccountText } from './englishAccountText';

export const koreanAccountText: typeof englishAccountText = {
  account: {
    'sign-in': { title: '로그인', submit: '로그인', alternative: '계정 만들기' },
    'sign-up': { title: '계정 만들기', submit: '가입하기', alternative: '이미 계정이 있어요' },
    subtitle: '구매한 콘텐츠는 마당 계정에 보관돼요.',
    receiptSubtitle: '주문을 확인하려면 결제한 계정으로 로그인해 주세요.',
    displayName: '표시 이름',
    email: '이메일',
    password: '비밀번호',
    passwordHint: `${limits.minPasswordLength}자 이상 입력해 주세요.`,
    passwordReset: '비밀번호를 잊으셨나요? 마당 앱에서 재설정할 수 있어요.',
    consent: {
      prefix: '',
      terms: '이용약관',
      separator: '과 ',
      privacy: '개인정보 처리방침',
      suffix: '에 동의합니다.',
    },
  },
  formErrors: {
    invalid: '입력한 내용을 확인해 주세요.',
    'email-invalid': 'name@example.com 형식으로 입력해 주세요.',
    'password-required': '비밀번호를 입력해 주세요.',
    'password-too-short': `${limits.minPasswordLength}자 이상 입력해 주세요.`,
    'password-too-long': `${limits.maxPasswordLength}자 이하로 입력해 주세요.`,
    'display-name-required': '크리에이터에게 보일 이름을 입력해 주세요.',
    'display-name-too-long': `${limits.maxDisplayNameLength}자 이하로 입력해 주세요.`,
    'terms-required': '계속하려면 약관에 동의해 주세요.',
    'wrong-credentials': '이메일 또는 비밀번호가 맞지 않아요.',
    'email-in-use': '이미 가입된 이메일이에요. 로그인해 주세요.',
    'account-disabled': '이용이 정지된 계정이에요.',
    'rate-limited': '시도가 너무 많아요. 1분 뒤에 다시 시도해 주세요.',
    unreachable: '지금은 로그인할 수 없어요. 잠시 후 다시 시도해 주세요.',
  },
};
