import { useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface ScalePressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, which dims and shrinks while pressed. */
export function ScalePressable({ style, ...pressableProps }: ScalePressableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const scale = useReducedMotion() ? 1 : 0.98;

  return (
    <Pressable
      role="button"
      // NativeWind appends to a style array in place, so a memoized one would keep old classes.
      style={StyleSheet.flatten([style, isPressed && { opacity: 0.8, transform: [{ scale }] }])}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...pressableProps}
    />
  );
}
