import * as z from 'zod';

import { type ActionTable, noOutput } from './actionContract';
import { handleSchema } from '../handle';

export const pageActions = {
  /** Creates the caller's empty page. Repeating the call with the same handle succeeds. */
  claimHandle: { access: 'user', input: z.object({ handle: handleSchema }), output: noOutput },
  /** For 30 days the old handle redirects to the new one, and only the caller can take it back. */
  changeHandle: { access: 'user', input: z.object({ handle: handleSchema }), output: noOutput },
} as const satisfies ActionTable;
