import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useServices } from '@/contexts/services';
import { useRichTextEditor } from '@/hooks/webviews/useRichTextEditor';

import { RichTextToolbar } from './RichTextToolbar';
import { AppText } from '../ui/AppText';
import { FieldMessage } from '../ui/FieldMessage';
import { ScrollToViewContext } from '../ui/ScrollContent';

/** The document's own minimum, so that the form does not shift when the document loads. */
const MIN_TEXT_HEIGHT = 132;
/** The status bar, the screen's header and footer, and this field's label and toolbar. */
const SURROUNDING_HEIGHT = 300;

interface RichTextFieldProps {
  label: string;
  /** Read when the field mounts. */
  initialHtml: string;
  placeholder?: string;
  error?: string;
  /** Receives `''` for a document without text. */
  onChangeHtml: (html: string) => void;
}

/** Grows with its text. While the keyboard is open, it fits above it and scrolls its text instead. */
export function RichTextField({ error, ...editorOptions }: RichTextFieldProps) {
  const { WebViewHost } = useServices();
  const { hostProps, height, isFocused, activeFormats, toggleFormat } =
    useRichTextEditor(editorOptions);
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const scrollToView = use(ScrollToViewContext);
  const fieldRef = useRef<View>(null);

  const isTyping = isFocused && keyboardHeight > 0;
  const maxHeight = isTyping ? windowHeight - keyboardHeight - SURROUNDING_HEIGHT : Infinity;
  const textHeight = Math.max(MIN_TEXT_HEIGHT, Math.min(height, maxHeight));
  const idleBorderClass = isFocused ? 'border-accent' : 'border-border';

  const revealField = useEffectEvent(() => fieldRef.current && scrollToView?.(fieldRef.current));
  useEffect(() => {
    if (isTyping) revealField();
  }, [isTyping]);

  return (
    <View ref={fieldRef} collapsable={false} className="gap-2">
      <AppText variant="label" color="secondary" aria-hidden>
        {editorOptions.label}
      </AppText>
      <View
        className={`overflow-hidden rounded-input border bg-card ${error ? 'border-danger' : idleBorderClass}`}
      >
        <RichTextToolbar activeFormats={activeFormats} onToggle={toggleFormat} />
        <View style={{ height: textHeight }}>
          <WebViewHost
            {...hostProps}
            document="rich-text-editor"
            accessibilityLabel={editorOptions.label}
            capturesScroll={height > textHeight}
          />
        </View>
      </View>
      <FieldMessage error={error} />
    </View>
  );
}
