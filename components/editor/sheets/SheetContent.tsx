import { createContext, type PropsWithChildren, useRef } from 'react';
import { ScrollView } from 'react-native';

/** Reports the vertical offset of the field that has received focus. */
export const FieldFocusContext = createContext<((offset: number) => void) | null>(null);

/**
 * Keeps the focused field in view when the keyboard shrinks the sheet. `KeyboardAwareScrollView`
 * would add the keyboard's height to a sheet that is already above it.
 */
export function SheetContent({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedOffsetRef = useRef(0);

  function scrollToField(offset: number) {
    focusedOffsetRef.current = offset;
    scrollViewRef.current?.scrollTo({ y: offset, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={() => scrollToField(focusedOffsetRef.current)}
      contentContainerClassName="gap-3 px-5 pb-4 pt-1"
    >
      <FieldFocusContext value={scrollToField}>{children}</FieldFocusContext>
    </ScrollView>
  );
}
