import type { PropsWithChildren } from 'react';

import { useTranslation } from '@/contexts/language';
import type { TakedownSubject } from '@/domain/takedown';

import { IconRow } from '../ui/IconRow';

export function SubjectRow({ subject, children }: PropsWithChildren<{ subject: TakedownSubject }>) {
  const { translate } = useTranslation();
  const isPage = subject.productId === null;

  return (
    <IconRow
      icon={isPage ? 'globe-outline' : 'pricetag-outline'}
      tone="neutral"
      title={subject.title}
      detail={`${translate(isPage ? 'staff.page' : 'staff.product')} · @${subject.handle}`}
    >
      {children}
    </IconRow>
  );
}
