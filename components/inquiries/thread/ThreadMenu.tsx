import { useState } from 'react';

import { useIsOnline } from '@/contexts/connectivity';
import { useTranslation } from '@/contexts/language';
import type { InquiryRole } from '@/domain/inquiry';
import type { UserBlock } from '@/hooks/inquiries/useUserBlock';
import { toast } from '@/services/toast';

import { MenuPopover } from './MenuPopover';
import { OrderMenuItem, PurchaseMenuItem } from './RelatedMenuItems';
import { ReportSheet } from '../../moderation/ReportSheet';
import { MenuItem } from '../../products/MenuItem';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';

interface ThreadMenuProps {
  inquiryId: string;
  userRole: InquiryRole;
  counterpartName: string;
  hasMessages: boolean;
  userBlock: UserBlock;
  onClose: () => void;
}

export function ThreadMenu(props: ThreadMenuProps) {
  const { inquiryId, userRole, counterpartName, hasMessages, userBlock, onClose } = props;
  const { translate, translateError } = useTranslation();
  const isOnline = useIsOnline();
  const [step, setStep] = useState<'menu' | 'block' | 'report'>('menu');
  const offlineReason = isOnline ? undefined : translate('common.needsConnection');
  const RelatedMenuItem = userRole === 'seller' ? OrderMenuItem : PurchaseMenuItem;
  const blockAction = userBlock.isBlockedByUser ? 'unblock' : 'block';

  function setBlocked(isBlocked: boolean) {
    userBlock.setBlocked(isBlocked, {
      onError: (error) => toast.error(translateError(error)),
      onSettled: onClose,
    });
  }

  if (step === 'report') return <ReportSheet inquiryId={inquiryId} onClose={onClose} />;
  if (step === 'block') {
    return (
      <ConfirmationDialog
        title={translate('inquiries.blockTitle', { name: counterpartName })}
        message={translate('inquiries.blockMessage')}
        confirmLabel={translate('inquiries.block')}
        isBusy={userBlock.isSaving}
        onConfirm={() => setBlocked(true)}
        onCancel={onClose}
      />
    );
  }
  return (
    <MenuPopover onClose={onClose}>
      <RelatedMenuItem inquiryId={inquiryId} onClose={onClose} />
      <MenuItem
        icon="ban-outline"
        tone="warning"
        title={translate(`inquiries.${blockAction}`)}
        detail={translate(`inquiries.${blockAction}Detail`)}
        disabledReason={offlineReason}
        isBusy={userBlock.isSaving}
        onPress={() => (blockAction === 'block' ? setStep('block') : setBlocked(false))}
      />
      <MenuItem
        icon="flag-outline"
        tone="danger"
        title={translate('inquiries.report')}
        detail={translate('inquiries.reportDetail')}
        disabledReason={hasMessages ? offlineReason : translate('inquiries.noMessages')}
        onPress={() => setStep('report')}
      />
    </MenuPopover>
  );
}
