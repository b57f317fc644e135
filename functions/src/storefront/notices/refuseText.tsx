/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { renderNotice } from './renderNotice';
import type { RequestContext } from '../StorefrontEnv';

/** Answers a form whose page or product has gone. `text` is shown back, so that it can be copied. */
export function refuseText(c: RequestContext, name: 'not-found' | 'not-for-sale', text: string) {
  return renderNotice(c, name, { details: text !== '' && <p class="card verbatim">{text}</p> });
}
