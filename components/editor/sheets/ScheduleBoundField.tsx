import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';
import type { Block, BlockSchedule } from '@/domain/block';
import { getDefaultSchedule } from '@/domain/blockSchedule';
import { usePageWrites } from '@/hooks/editor/usePageWrites';

import { Button } from '../../ui/Button';
import { DateTimeField } from '../../ui/DateTimeField';
import { IconButton } from '../../ui/IconButton';

const MESSAGE_KEYS = {
  startsAt: { label: 'editor.start', add: 'editor.addStart', remove: 'editor.removeStart' },
  endsAt: { label: 'editor.end', add: 'editor.addEnd', remove: 'editor.removeEnd' },
} as const;

/** The optional start or end of a block's schedule. */
export function ScheduleBoundField({ block, bound }: { block: Block; bound: keyof BlockSchedule }) {
  const { translate } = useTranslation();
  const { updateBlock } = usePageWrites();
  const keys = MESSAGE_KEYS[bound];
  const time = block[bound];
  const saveTime = (newTime: Date | null) => updateBlock(block.id, { [bound]: newTime });

  if (!time) {
    return (
      <Button
        variant="secondary"
        icon="add"
        label={translate(keys.add)}
        onPress={() => saveTime(getDefaultSchedule(block, new Date())[bound])}
      />
    );
  }
  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1">
        <DateTimeField
          mode="datetime"
          label={translate(keys.label)}
          value={time}
          onChange={saveTime}
        />
      </View>
      <View className="pb-[7px]">
        <IconButton icon="close" label={translate(keys.remove)} onPress={() => saveTime(null)} />
      </View>
    </View>
  );
}
