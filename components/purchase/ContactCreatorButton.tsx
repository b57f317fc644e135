import type { Entitlement } from '@/domain/order';

import { ContactButton } from '../inquiries/ContactButton';

interface ContactCreatorButtonProps {
  entitlement: Entitlement;
  variant?: 'icon' | 'button';
}

export function ContactCreatorButton({ entitlement, variant }: ContactCreatorButtonProps) {
  const { buyerId, sellerId, productId, productTitle, sellerName } = entitlement;

  return (
    <ContactButton
      buyerId={buyerId}
      sellerId={sellerId}
      productId={productId}
      productTitle={productTitle}
      counterpartName={sellerName}
      variant={variant}
    />
  );
}
