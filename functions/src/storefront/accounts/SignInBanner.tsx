/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { SignInNotice } from './signInNotices';
import { Icon, type IconName } from '../components/Icon';
import { useStorefront } from '../StorefrontEnv';

/** The notices that report no failure. */
const statusIcons: Partial<Record<SignInNotice, IconName>> = {
  'password-reset': 'key-outline',
  'apple-cancelled': 'information-circle-outline',
};

export function SignInBanner({ notice }: { notice: SignInNotice }) {
  const { text } = useStorefront();
  const { title, body } = text.signInNotices[notice];
  const statusIcon = statusIcons[notice];
  return (
    <div class="banner" role={statusIcon ? 'status' : 'alert'}>
      <Icon name={statusIcon ?? 'alert-circle-outline'} />
      <div class="grow">
        <p class="strong">{title}</p>
        <p class="detail">{body}</p>
      </div>
    </div>
  );
}
