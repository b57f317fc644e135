import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/contexts/language';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

const COLLAPSED_ROW_COUNT = 6;

interface RankedListProps {
  /** Elements with keys, highest first. */
  rows: ReactNode[];
  emptyMessage: string;
}

export function RankedList({ rows, emptyMessage }: RankedListProps) {
  const { translate } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (rows.length === 0) {
    return (
      <AppText variant="detail" color="secondary">
        {emptyMessage}
      </AppText>
    );
  }
  return (
    <View className="gap-3.5">
      {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          isCompact
          variant="secondary"
          label={translate(isExpanded ? 'insights.showFewer' : 'insights.showAll', {
            number: rows.length,
          })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
