import * as z from 'zod';

import { LOOPBACK_HOST, ports, PROJECT_ID } from '@/dev/addresses';
import { fetchOrThrow } from '@/dev/fakes/fetchOrThrow';

const OOB_CODES_URL = `http://${LOOPBACK_HOST}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;

const oobCodesSchema = z.object({
  oobCodes: z.array(z.object({ email: z.string(), oobLink: z.string() })),
});

/** Returns the links that the Auth emulator would have emailed to `email`. */
export async function listResetLinks(email: string): Promise<string[]> {
  const { oobCodes } = oobCodesSchema.parse(await (await fetchOrThrow(OOB_CODES_URL)).json());
  return oobCodes.filter((code) => code.email === email).map(({ oobLink }) => oobLink);
}

/** The emulator has no form for the new password, and takes it as a parameter of the link. */
export async function getPasswordChangeUrl(email: string, newPassword: string): Promise<string> {
  const [link] = await listResetLinks(email);
  if (!link) throw new Error(`No password reset email was sent to ${email}.`);
  return `${link}&newPassword=${newPassword}`;
}
