/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { StoreLinks } from './StoreLinks';
import { useStorefront } from '../StorefrontEnv';

export function LibraryLinks() {
  const { text } = useStorefront();
  return (
    <>
      <a class="button" href="madang://library">
        {text.actions.openLibrary}
      </a>
      <StoreLinks />
    </>
  );
}
