import { View } from 'react-native';

import { AppText } from '../ui/AppText';

export function LabeledValue({ label, value }: { label: string; value: string }) {
  return (
    <View accessible>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText selectable variant="row">
        {value}
      </AppText>
    </View>
  );
}
