import { View } from 'react-native';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 self-stretch overflow-hidden rounded-full bg-control"
    >
      <View className="h-full rounded-full bg-highlight" style={{ width: `${percent}%` }} />
    </View>
  );
}
