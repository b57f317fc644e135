import type { PropsWithChildren } from 'react';
import { type PressableProps, View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Resource } from '@/services/write-queue/queuedWrites';

import { RefusedWriteNotice } from '../../ui/RefusedWriteNotice';
import { ScalePressable } from '../../ui/ScalePressable';

type ButtonProps = Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'onLongPress' | 'delayLongPress'
>;

interface SelectableRowProps extends PropsWithChildren, ButtonProps {
  resource: Resource;
  isSelected: boolean;
  onSelect: () => void;
}

/** A button whose label is the block's own text, followed by the refusal of its write, if any. */
export function SelectableRow(props: SelectableRowProps) {
  const { resource, isSelected, onSelect, children, ...buttonProps } = props;
  const { translate } = useTranslation();

  return (
    <View className="gap-2 px-5 py-1.5">
      <ScalePressable
        aria-expanded={isSelected}
        accessibilityHint={translate('editor.editHint')}
        onPress={onSelect}
        {...buttonProps}
      >
        {children}
        {isSelected && (
          <View className="absolute -inset-1 rounded-[24px] border-2 border-highlight" />
        )}
      </ScalePressable>
      {/* Discard would leave the open sheet showing text that is no longer queued. */}
      {!isSelected && <RefusedWriteNotice resource={resource} />}
    </View>
  );
}
