import { router } from 'expo-router';

import { useTranslation } from '@/contexts/language';
import { getUploadId, type StoredFile } from '@/domain/files';
import type { Entitlement } from '@/domain/order';

import { PurchaseSummary } from './PurchaseSummary';
import { DownloadRow } from '../downloads/DownloadRow';
import { DeliveryCard } from '../orders/DeliveryCard';
import { OrderBrief } from '../orders/OrderBrief';
import { CardDivider } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { ScrollContent } from '../ui/ScrollContent';

export function CommissionDetails({ entitlement }: { entitlement: Entitlement }) {
  const { translate } = useTranslation();
  const { id, productId, sellerName, answers, delivery } = entitlement;

  const renderFile = (file: StoredFile) => (
    <DownloadRow
      key={file.storageKey}
      file={file}
      productId={productId}
      onOpen={() => router.push(`/purchases/${id}/delivery/${getUploadId(file.storageKey)}`)}
    />
  );

  return (
    <ScrollContent>
      <PurchaseSummary entitlement={entitlement}>
        {!delivery && (
          <>
            <CardDivider />
            <IconRow
              icon="hourglass-outline"
              tone="info"
              title={translate('purchase.inProgress')}
              detail={translate('purchase.inProgressDetail', { seller: sellerName })}
            />
          </>
        )}
      </PurchaseSummary>
      {delivery && <DeliveryCard delivery={delivery} renderFile={renderFile} />}
      {answers.length > 0 && <OrderBrief answers={answers} />}
    </ScrollContent>
  );
}
