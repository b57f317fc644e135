import { router } from 'expo-router';

import { useTranslation } from '@/contexts/language';
import { formatSeoulDate } from '@/domain/dates';
import { parseInquiryId } from '@/domain/inquiry';
import { useRelatedOrder } from '@/hooks/inquiries/useRelatedOrder';
import { useEntitlementsQuery } from '@/hooks/library/useEntitlementsQuery';

import { openPurchase } from '../../library/openPurchase';
import { MenuItem } from '../../products/MenuItem';

interface RelatedMenuItemProps {
  inquiryId: string;
  onClose: () => void;
}

export function OrderMenuItem({ inquiryId, onClose }: RelatedMenuItemProps) {
  const { translate, language } = useTranslation();
  const order = useRelatedOrder(inquiryId);

  return (
    <MenuItem
      icon="receipt-outline"
      title={translate('inquiries.viewOrder')}
      detail={order ? formatSeoulDate(order.createdAt, language) : ''}
      disabledReason={order ? undefined : translate('inquiries.noOrder')}
      onPress={() => {
        onClose();
        if (order) router.push(`/orders/${order.id}`);
      }}
    />
  );
}

export function PurchaseMenuItem({ inquiryId, onClose }: RelatedMenuItemProps) {
  const { translate, language } = useTranslation();
  const { productId } = parseInquiryId(inquiryId);
  const purchase = useEntitlementsQuery().data?.find((item) => item.productId === productId);

  return (
    <MenuItem
      icon="library-outline"
      title={translate('inquiries.viewPurchase')}
      detail={purchase ? formatSeoulDate(purchase.createdAt, language) : ''}
      disabledReason={purchase ? undefined : translate('inquiries.noPurchase')}
      onPress={() => {
        onClose();
        if (purchase) openPurchase(purchase);
      }}
    />
  );
}
