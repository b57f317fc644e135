import { type PropsWithChildren, use, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import type { FormProblem } from '@/hooks/products/listFormProblems';

import { useProductFormContext } from './productFormContext';
import { ScrollToViewContext } from '../ui/ScrollContent';

/** Scrolls its children to the top when `navigation.openField` is called with `field`. */
export function FieldAnchor({ field, children }: PropsWithChildren<Pick<FormProblem, 'field'>>) {
  const { position } = useProductFormContext().navigation;
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);

  const revealField = useEffectEvent(() => viewRef.current && scrollToView?.(viewRef.current));
  useEffect(() => {
    if (position.field === field) revealField();
  }, [position, field]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
