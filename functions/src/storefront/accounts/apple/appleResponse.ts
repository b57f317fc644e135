import * as z from 'zod';

import { displayNameSchema } from '@/domain/account';

/** The fields of Apple's `form_post`. A missing field reads as empty. */
export const appleResponseSchema = z.object({
  state: z.string().catch(''),
  error: z.string().catch(''),
  code: z.string().catch(''),
  id_token: z.string().catch(''),
  /** JSON, and present only at the first authorization. */
  user: z.string().catch(''),
});
export type AppleResponse = z.infer<typeof appleResponseSchema>;

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: z.email().optional(),
});
export type AppleClaims = z.infer<typeof claimsSchema>;

const namePartSchema = z.string().trim().catch('');
const userSchema = z.object({
  name: z.object({ firstName: namePartSchema, lastName: namePartSchema }),
});

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Does not verify the signature, so the claims can justify a refusal and nothing else. */
export function readUnverifiedClaims(identityToken: string): AppleClaims | undefined {
  const [, payload = ''] = identityToken.split('.');
  return claimsSchema.safeParse(parseJson(Buffer.from(payload, 'base64url').toString())).data;
}

/** A Hangul name has the family name first, and no space. */
export function readDisplayName({ user }: AppleResponse): string | null {
  const name = userSchema.safeParse(parseJson(user)).data?.name;
  if (!name) return null;
  const familyNameFirst = `${name.lastName}${name.firstName}`;
  const isHangul = /^\p{Script=Hangul}+$/u.test(familyNameFirst);
  const fullName = isHangul ? familyNameFirst : `${name.firstName} ${name.lastName}`;
  return displayNameSchema.safeParse(fullName).data ?? null;
}
