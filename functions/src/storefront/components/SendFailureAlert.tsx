/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { Icon } from './Icon';
import { useStorefront } from '../StorefrontEnv';
import type { SendFailure } from '../text/englishMessageText';

/** Needs `briefStyles`. */
export function SendFailureAlert({ failure }: { failure: SendFailure }) {
  const { text } = useStorefront();
  return (
    <p class="alert row" role="alert">
      <Icon name="alert-circle-outline" />
      {text.sendFailures[failure]}
    </p>
  );
}
