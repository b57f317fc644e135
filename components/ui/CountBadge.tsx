import { View } from 'react-native';

import { AppText } from './AppText';

/** Decorative: the control that shows it says the count in its label. */
export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;

  return (
    <View
      aria-hidden
      className="h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1.5"
    >
      <AppText variant="badge" color="card" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}
