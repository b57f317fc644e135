import type { Credential } from 'firebase-admin/app';
import * as z from 'zod';

const secretVersionSchema = z.object({ payload: z.object({ data: z.base64() }) });

export type SecretReader = (name: string, signal: AbortSignal) => Promise<string>;

/**
 * Reads optional secrets from Secret Manager, each once per instance. A function's `secrets` option
 * cannot hold them, because it fails the deployment if a secret does not exist.
 */
export function createSecretReader(projectUrl: string, credential: Credential): SecretReader {
  const secrets = new Map<string, string>();

  async function fetchSecret(name: string, signal: AbortSignal): Promise<string> {
    const { access_token: accessToken } = await credential.getAccessToken();
    const response = await fetch(`${projectUrl}/secrets/${name}/versions/latest:access`, {
      headers: { authorization: `Bearer ${accessToken}` },
      signal,
    });
    if (!response.ok) {
      throw new Error(`Secret Manager returned status ${response.status} for secret ${name}.`);
    }
    const { payload } = secretVersionSchema.parse(await response.json());
    return Buffer.from(payload.data, 'base64').toString();
  }

  return async (name, signal) => {
    const secret = secrets.get(name) ?? (await fetchSecret(name, signal));
    secrets.set(name, secret);
    return secret;
  };
}
