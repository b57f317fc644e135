/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { ResultPage } from './readPage';
import { useStorefront } from '../../StorefrontEnv';

export function Pager({ path, page }: { path: string; page: ResultPage<unknown> }) {
  const { text, baseUrl } = useStorefront();
  if (page.isFirstPage && page.nextCursor === null) return null;
  return (
    <nav class="row">
      {!page.isFirstPage && (
        <a class="button secondary grow" href={`${baseUrl}${path}`}>
          {text.purchases.newest}
        </a>
      )}
      {page.nextCursor !== null && (
        <a class="button secondary grow" href={`${baseUrl}${path}?after=${page.nextCursor}`}>
          {text.purchases.older}
        </a>
      )}
    </nav>
  );
}
