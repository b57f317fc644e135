import { useTranslation } from '@/contexts/language';
import { useSession } from '@/contexts/session';
import {
  getInquiryId,
  getInquiryRole,
  type InquiryHeading,
  type InquiryKey,
} from '@/domain/inquiry';

import { openInquiry } from './openInquiry';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface ContactButtonProps extends InquiryKey, InquiryHeading {
  variant?: 'icon' | 'button';
}

/** Opens the thread with the other party. Renders nothing for a third user, such as staff. */
export function ContactButton(props: ContactButtonProps) {
  const { counterpartName, productTitle, variant = 'icon' } = props;
  const { translate } = useTranslation();
  const inquiryId = getInquiryId(props);
  const role = getInquiryRole(inquiryId, useSession().userId);
  if (!role) return null;

  const buttonProps = {
    icon: 'chatbubble-outline',
    label: translate(role === 'buyer' ? 'inquiries.contactCreator' : 'inquiries.contactBuyer'),
    onPress: () => openInquiry(inquiryId, { counterpartName, productTitle }),
  } as const;
  if (variant === 'icon') return <IconButton {...buttonProps} />;
  return <Button variant="secondary" {...buttonProps} />;
}
