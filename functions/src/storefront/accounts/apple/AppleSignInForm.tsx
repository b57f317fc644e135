/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { type PageThemeName, pageThemes } from '@/domain/pageThemes';

import { Icon } from '../../components/Icon';
import { useStorefront } from '../../StorefrontEnv';
import { PolicyConsent } from '../FormFields';

interface AppleSignInFormProps {
  returnPath: string;
  themeName: PageThemeName | undefined;
}

export function AppleSignInForm({ returnPath, themeName }: AppleSignInFormProps) {
  const { text, urls } = useStorefront();
  const isDark = themeName && pageThemes[themeName].colorScheme === 'dark';
  return (
    <>
      <form class="group" method="post" action={urls.getAccountUrl('apple', returnPath)}>
        <button class={isDark ? 'apple-button on-dark' : 'apple-button'}>
          <Icon name="logo-apple" />
          {text.account.apple}
        </button>
        <p class="detail centered">
          <PolicyConsent {...text.account.appleConsent} />
        </p>
      </form>
      <p class="separator detail">{text.account.emailAlternative}</p>
    </>
  );
}
