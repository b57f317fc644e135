import type { Ref } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';

import { useTranslation } from '@/contexts/language';
import { removeUrlScheme } from '@/domain/storefrontUrls';
import { FONT_FAMILY, palettes, radii } from '@/theme/tokens';

import { getFittedFontSize, getQrCodePath, truncateText } from './qrCardLayout';

const WIDTH = 256;
const HEIGHT = 312;
const MARGIN = 20;
const CODE_SIZE = WIDTH - 2 * MARGIN;
const TEXT_WIDTH = WIDTH - MARGIN;
const FONT_SIZES = { minTitle: 13, maxTitle: 18, maxAddress: 12 };
/** The SVG is laid out larger and scaled down, because iOS exports it only at its layout size. */
const LAYOUT_SCALE = 2;
/** iOS multiplies the export size by the pixel ratio, at least 2. Android takes it in pixels. */
const EXPORT_SCALE = Platform.OS === 'ios' ? LAYOUT_SCALE : 5;
/** Scanners expect dark on light, so the card ignores the appearance. */
const colors = palettes.light;

/** Returns the card as a PNG that is at least 1,024 pixels wide. */
export async function exportQrCard(svg: Svg): Promise<Uint8Array<ArrayBuffer>> {
  const size = { width: WIDTH * EXPORT_SCALE, height: HEIGHT * EXPORT_SCALE };
  const base64 = await new Promise<string>((resolve) => svg.toDataURL(resolve, size));
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export function QrCard({ ref, title, url }: { ref: Ref<Svg>; title: string; url: string }) {
  const { translate } = useTranslation();
  const code = getQrCodePath(url);
  const titleLine = truncateText(title, TEXT_WIDTH, FONT_SIZES.minTitle);
  const address = removeUrlScheme(url);
  const textProps = {
    textAnchor: 'middle',
    fontFamily: `${FONT_FAMILY}, sans-serif`,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={translate('share.qrCode', { address })}
      className="items-center justify-center self-center overflow-hidden rounded-sheet"
      style={{ width: WIDTH, height: HEIGHT }}
    >
      <View
        style={{
          width: WIDTH * LAYOUT_SCALE,
          height: HEIGHT * LAYOUT_SCALE,
          transform: [{ scale: 1 / LAYOUT_SCALE }],
        }}
      >
        <Svg ref={ref} width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Defs>
            <LinearGradient id="qr-card" x1={0} y1={0} x2={1} y2={1}>
              <Stop offset={0} stopColor={colors.headline} />
              <Stop offset={1} stopColor={colors['headline-end']} />
            </LinearGradient>
          </Defs>
          <Rect width={WIDTH} height={HEIGHT} fill="url(#qr-card)" />
          <Rect
            transform={`translate(${MARGIN} ${MARGIN})`}
            width={CODE_SIZE}
            height={CODE_SIZE}
            rx={radii.tile}
            fill={colors.card}
          />
          <Path
            d={code.path}
            transform={`translate(${MARGIN} ${MARGIN}) scale(${CODE_SIZE / code.size})`}
            fill={colors.primary}
          />
          <Text
            {...textProps}
            transform={`translate(${WIDTH / 2} ${HEIGHT - 43})`}
            fontSize={getFittedFontSize(titleLine, TEXT_WIDTH, FONT_SIZES.maxTitle)}
            fontWeight="700"
            fill={colors['on-headline']}
          >
            {titleLine}
          </Text>
          <Text
            {...textProps}
            transform={`translate(${WIDTH / 2} ${HEIGHT - 23})`}
            fontSize={getFittedFontSize(address, TEXT_WIDTH, FONT_SIZES.maxAddress)}
            fontWeight="500"
            fill={colors['on-headline-secondary']}
          >
            {address}
          </Text>
        </Svg>
      </View>
    </View>
  );
}
