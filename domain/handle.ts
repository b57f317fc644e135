import * as z from 'zod';

import { timestampSchema } from './documents';
import { limits } from './limits';
import { failWith } from './validation';

const RESERVED_HANDLES = new Set([
  'admin',
  'help',
  'api',
  'madang',
  'robots.txt',
  'favicon.ico',
  'sitemap.xml',
]);

export function normalizeHandle(input: string): string {
  return input.normalize('NFKC').trim().replace(/^@/, '').toLowerCase();
}

export const handleSchema = z
  .string()
  .overwrite(normalizeHandle)
  .regex(/^[a-z0-9_.]*$/, failWith('handle-characters'))
  .min(limits.minHandleLength, failWith('handle-too-short'))
  .max(limits.maxHandleLength, failWith('handle-too-long'))
  .refine((handle) => !/^\.|\.\.|\.$/.test(handle), failWith('handle-dots'))
  // Firestore reserves document ids that match __.*__.
  .refine((handle) => !/^__.*__$/.test(handle), failWith('handle-underscores'))
  .refine((handle) => !RESERVED_HANDLES.has(handle), failWith('handle-reserved'));

/** `handles/{handle}` */
export const handleClaimSchema = z.object({
  ownerId: z.string(),
  createdAt: timestampSchema,
  /** When a former handle becomes free. `null` for the owner's current handle. */
  releasesAt: timestampSchema.nullable().default(null),
});
type HandleClaim = z.infer<typeof handleClaimSchema>;

export function canTakeHandle(claim: HandleClaim | undefined, userId: string, now: Date): boolean {
  if (!claim || claim.ownerId === userId) return true;
  return claim.releasesAt !== null && claim.releasesAt <= now;
}
