import type { TextFieldProps } from '../ui/TextField';

export const emailFieldProps = {
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
} satisfies Partial<TextFieldProps>;
