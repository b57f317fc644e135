import type { ContentType } from '@/domain/files';

import type { IconName } from '../ui/Icon';

export const FILE_ICONS: Record<ContentType, IconName> = {
  'application/pdf': 'document-text-outline',
  'application/epub+zip': 'book-outline',
  'image/jpeg': 'image-outline',
  'image/png': 'image-outline',
  'video/mp4': 'play',
  'video/quicktime': 'play',
};
