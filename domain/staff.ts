import * as z from 'zod';

import { emailSchema, userSchema } from './account';

export const staffEmailInputSchema = z.object({ email: emailSchema });

export const staffMemberSchema = userSchema.pick({ id: true, email: true, displayName: true });
export type StaffMember = z.infer<typeof staffMemberSchema>;
