import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAppearance } from '@/contexts/appearance';
import {
  type RichTextAppearance,
  type RichTextCommand,
  type RichTextEvent,
  richTextEventSchema,
  type RichTextFormat,
} from '@/domain/richTextMessages';

import { useWebViewChannel } from './useWebViewChannel';

interface RichTextEditorOptions {
  initialHtml: string;
  label: string;
  placeholder?: string;
  /** Without it, the document is read-only. */
  onChangeHtml?: (html: string) => void;
}

/** Drives the rich-text editor document, which owns the text once it is open. */
export function useRichTextEditor(options: RichTextEditorOptions) {
  const { initialHtml, label, placeholder = '', onChangeHtml } = options;
  const { colors } = useAppearance();
  const { fontScale } = useWindowDimensions();
  const editedHtmlRef = useRef<string>(null);
  const [height, setHeight] = useState(0);
  const [isFocused, setIsFocused] = useState(false);
  const [activeFormats, setActiveFormats] = useState<RichTextFormat[]>([]);
  const appearance: RichTextAppearance = {
    textColor: colors.primary,
    secondaryTextColor: colors.secondary,
    accentColor: colors.accent,
    fontScale,
  };

  const { ref, postCommand, parseEvent } = useWebViewChannel<RichTextCommand, RichTextEvent>(
    richTextEventSchema,
  );

  function onMessage(message: string) {
    const event = parseEvent(message);
    switch (event.type) {
      case 'ready': {
        // The document is ready again after the system has terminated its process.
        const html = editedHtmlRef.current ?? initialHtml;
        postCommand({ type: 'set-appearance', appearance });
        postCommand({
          type: 'open',
          html,
          label,
          placeholder,
          isEditable: onChangeHtml !== undefined,
        });
        break;
      }
      case 'html-changed':
        editedHtmlRef.current = event.html;
        onChangeHtml?.(event.html);
        break;
      case 'formats-changed':
        setActiveFormats(event.activeFormats);
        break;
      case 'focus-changed':
        setIsFocused(event.isFocused);
        break;
      case 'height-changed':
        setHeight(event.height);
        break;
    }
  }

  const postAppearance = useEffectEvent(() => postCommand({ type: 'set-appearance', appearance }));
  useEffect(() => postAppearance(), [colors, fontScale]);

  return {
    hostProps: { ref, onMessage },
    height,
    isFocused,
    activeFormats,
    toggleFormat: (format: RichTextFormat) => postCommand({ type: 'toggle-format', format }),
  };
}
