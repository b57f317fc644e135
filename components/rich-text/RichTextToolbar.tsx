import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppearance } from '@/contexts/appearance';
import { useTranslation } from '@/contexts/language';
import { type RichTextFormat, richTextFormatSchema } from '@/domain/richTextMessages';

import { ScalePressable } from '../ui/ScalePressable';

/** Strokes on a grid of 24. Ionicons has no text formatting icons. */
const ICON_PATHS: Record<RichTextFormat, string> = {
  bold: 'M7 12h6.5a3.5 3.5 0 0 1 0 7H7V5h5.5a3.5 3.5 0 0 1 0 7',
  italic: 'M10 5h8M6 19h8M14 5l-4 14',
  heading: 'M6.5 5v14M17.5 5v14M6.5 12h11',
  bulletList: 'M9 6h12M9 12h12M9 18h12M4 6h.1M4 12h.1M4 18h.1',
  orderedList: 'M11 6h10M11 12h10M11 18h10M3.5 5.5 5.5 4v6M3.3 15.2a1.8 1.8 0 1 1 3.1 1.7L3.3 20H7',
  blockquote: 'M10 12H4.5V6.5H10V13c0 2.5-1.3 4-4 5M19.5 12H14V6.5h5.5V13c0 2.5-1.3 4-4 5',
};

interface RichTextToolbarProps {
  activeFormats: RichTextFormat[];
  onToggle: (format: RichTextFormat) => void;
}

export function RichTextToolbar({ activeFormats, onToggle }: RichTextToolbarProps) {
  const { colors } = useAppearance();
  const { translate } = useTranslation();

  return (
    <View role="toolbar" className="flex-row border-b border-border px-1">
      {richTextFormatSchema.options.map((format) => {
        const isActive = activeFormats.includes(format);
        return (
          <ScalePressable
            key={format}
            role="switch"
            aria-label={translate(`richText.${format}`)}
            aria-checked={isActive}
            onPress={() => onToggle(format)}
            className="size-11 shrink p-1"
          >
            <View
              className={`flex-1 items-center justify-center rounded-lg ${isActive ? 'bg-accent-tint' : 'bg-transparent'}`}
            >
              <Svg width={20} height={20} viewBox="0 0 24 24">
                <Path
                  d={ICON_PATHS[format]}
                  fill="none"
                  stroke={isActive ? colors.accent : colors.secondary}
                  strokeWidth={2}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              </Svg>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}
