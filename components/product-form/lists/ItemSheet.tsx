import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';

import { type ListField, useItemMoves } from './reordering';
import { Button } from '../../ui/Button';
import { ModalSheet } from '../../ui/ModalSheet';

interface ItemSheetProps extends PropsWithChildren {
  field: ListField;
  index: number;
  title: string;
  message?: string;
  onClose: () => void;
}

/** Edits one row of a `ListStep`. Each change applies at once, so closing it loses nothing. */
export function ItemSheet({ field, index, children, ...sheetProps }: ItemSheetProps) {
  const { translate } = useTranslation();
  const moves = useItemMoves(field, index);

  return (
    <ModalSheet {...sheetProps}>
      {children}
      {moves.some(({ isPossible }) => isPossible) && (
        <View className="flex-row gap-2">
          {moves.map(({ name, icon, label, isPossible, applyMove }) => (
            <Button
              key={name}
              isCompact
              variant="secondary"
              icon={icon}
              label={label}
              isDisabled={!isPossible}
              onPress={applyMove}
              className="flex-1"
            />
          ))}
        </View>
      )}
      <Button label={translate('common.done')} onPress={sheetProps.onClose} />
    </ModalSheet>
  );
}
