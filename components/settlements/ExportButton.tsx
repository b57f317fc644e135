import { useState } from 'react';

import { useTranslation } from '@/contexts/language';

import { ExportSheet } from './ExportSheet';
import { IconButton } from '../ui/IconButton';

/** A header action. `periods` are the choices, and without any it renders nothing. */
export function ExportButton({ periods }: { periods: string[] }) {
  const { translate } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [initialPeriod] = periods;
  if (initialPeriod === undefined) return null;

  return (
    <>
      <IconButton
        icon="download-outline"
        label={translate('settlements.export')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExportSheet
          periods={periods}
          initialPeriod={initialPeriod}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
