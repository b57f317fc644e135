import * as z from 'zod';

import type { PushPermission } from '@/services/PushService';

const permissionSchema = z.enum(['undetermined', 'granted', 'denied']).catch('granted');

/** The preview starts with the permission that `?push=` in its address names. */
export function readPreviewPermission(): PushPermission {
  return permissionSchema.parse(new URLSearchParams(window.location.search).get('push'));
}
