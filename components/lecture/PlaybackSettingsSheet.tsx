import type { PropsWithChildren } from 'react';

import { useTranslation } from '@/contexts/language';

import { Button } from '../ui/Button';
import { ChoiceChips } from '../ui/ChoiceChips';
import { ModalSheet } from '../ui/ModalSheet';

const RATES = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];

export function formatRate(rate: number): string {
  return `${Number(rate.toFixed(2))}×`;
}

interface PlaybackSettingsSheetProps extends PropsWithChildren {
  rate: number;
  onRateChange: (rate: number) => void;
  onClose: () => void;
}

/** `children` are further settings. */
export function PlaybackSettingsSheet(props: PlaybackSettingsSheetProps) {
  const { rate, onRateChange, onClose, children } = props;
  const { translate } = useTranslation();

  return (
    <ModalSheet title={translate('lecture.settingsTitle')} onClose={onClose}>
      <ChoiceChips
        role="radio"
        label={translate('lecture.speed')}
        values={RATES}
        selectedValues={[rate]}
        getLabel={formatRate}
        onPress={onRateChange}
      />
      {children}
      <Button className="mt-2" label={translate('common.done')} onPress={onClose} />
    </ModalSheet>
  );
}
