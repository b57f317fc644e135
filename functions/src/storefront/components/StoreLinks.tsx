/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { useStorefront } from '../StorefrontEnv';

export function StoreLinks() {
  const { text, config } = useStorefront();
  return (
    <>
      {config.appStoreUrl && (
        <a class="button secondary" href={config.appStoreUrl}>
          {text.actions.appStore}
        </a>
      )}
      {config.playStoreUrl && (
        <a class="button secondary" href={config.playStoreUrl}>
          {text.actions.playStore}
        </a>
      )}
    </>
  );
}
