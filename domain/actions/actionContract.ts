import * as z from 'zod';

/**
 * `signed-in` needs only a Firebase account, `user` also a profile that is not deleted, and
 * `staff` also the `staff` custom claim.
 */
export type AccessLevel = 'signed-in' | 'user' | 'staff';

export type ActionTable = Record<
  string,
  { access: AccessLevel; input: z.ZodType; output: z.ZodType }
>;

export const noOutput = z.null();
