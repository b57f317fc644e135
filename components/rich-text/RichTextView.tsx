import { View } from 'react-native';

import { useServices } from '@/contexts/services';
import { useRichTextEditor } from '@/hooks/webviews/useRichTextEditor';

const LINE_HEIGHT = 24;

interface RichTextViewProps {
  html: string;
  accessibilityLabel: string;
}

function ReadOnlyDocument({ html, accessibilityLabel }: RichTextViewProps) {
  const { WebViewHost } = useServices();
  const { hostProps, height } = useRichTextEditor({ initialHtml: html, label: accessibilityLabel });

  return (
    <View style={{ height: Math.max(height, LINE_HEIGHT) }}>
      <WebViewHost
        {...hostProps}
        document="rich-text-editor"
        accessibilityLabel={accessibilityLabel}
      />
    </View>
  );
}

/** Shows `html` at its full height. A link does not open, and shows its address after its text. */
export function RichTextView(props: RichTextViewProps) {
  return <ReadOnlyDocument key={props.html} {...props} />;
}
