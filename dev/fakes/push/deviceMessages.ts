import { pushMessageSchema, type PushMessage } from '@/domain/notification';

import { fetchOrThrow } from '../fetchOrThrow';

export function getDeviceMessagesUrl(fakesUrl: string, token: string): string {
  return `${fakesUrl}/push/devices/${encodeURIComponent(token)}/messages`;
}

/** Returns every message that was sent to `token`, oldest first. */
export async function listDeviceMessages(fakesUrl: string, token: string): Promise<PushMessage[]> {
  const response = await fetchOrThrow(getDeviceMessagesUrl(fakesUrl, token));
  return pushMessageSchema.array().parse(await response.json());
}
