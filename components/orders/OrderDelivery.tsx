import { router } from 'expo-router';

import { formatFileSize, getUploadId } from '@/domain/files';
import type { Delivery } from '@/domain/order';

import { DeliveryCard } from './DeliveryCard';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { ScalePressable } from '../ui/ScalePressable';
import { FILE_ICONS } from '../uploads/fileIcons';

/** The delivery as its seller and staff see it. */
export function OrderDelivery({ orderId, delivery }: { orderId: string; delivery: Delivery }) {
  return (
    <DeliveryCard
      delivery={delivery}
      renderFile={({ storageKey, contentType, fileName, bytes }) => (
        <ScalePressable
          key={storageKey}
          onPress={() => router.push(`/orders/${orderId}/files/${getUploadId(storageKey)}`)}
          className="min-h-11 justify-center"
        >
          <IconRow
            icon={FILE_ICONS[contentType]}
            tone="info"
            title={fileName}
            detail={formatFileSize(bytes)}
          >
            <Icon name="chevron-forward" size={18} color="secondary" />
          </IconRow>
        </ScalePressable>
      )}
    />
  );
}
