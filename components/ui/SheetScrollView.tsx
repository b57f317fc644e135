import { createContext, type PropsWithChildren, useRef } from 'react';
import { ScrollView, View } from 'react-native';

/** Receives the view of the field that has gained focus, and `null` when it has lost it. */
export const FieldFocusContext = createContext<((field: View | null) => void) | null>(null);

/**
 * Keeps the focused field in view when the keyboard shrinks the sheet. `KeyboardAwareScrollView`
 * would add the keyboard's height to a sheet that is already above it.
 */
export function SheetScrollView({ className, children }: PropsWithChildren<{ className: string }>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);

  function scrollToFocusedField() {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y, animated: false }),
    );
  }

  function setFocusedField(field: View | null) {
    focusedFieldRef.current = field;
    scrollToFocusedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
    >
      <View ref={contentRef} collapsable={false} className={`gap-3 px-5 pb-4 ${className}`}>
        <FieldFocusContext value={setFocusedField}>{children}</FieldFocusContext>
      </View>
    </ScrollView>
  );
}
