import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ImageSize } from '@/services/media/cropGeometry';
import { palettes } from '@/theme/tokens';

interface CropMaskProps {
  canvas: ImageSize;
  frame: ImageSize;
  isRound: boolean;
}

/** Dims the canvas outside the centred frame. */
export function CropMask({ canvas, frame, isRound }: CropMaskProps) {
  const { width, height } = frame;
  const left = (canvas.width - width) / 2;
  const top = (canvas.height - height) / 2;
  const arc = `a${width / 2} ${height / 2} 0 0 0`;
  const framePath = isRound
    ? `M${left} ${canvas.height / 2} ${arc} ${width} 0 ${arc} ${-width} 0z`
    : `M${left} ${top}h${width}v${height}h${-width}z`;

  return (
    <Svg width={canvas.width} height={canvas.height} style={StyleSheet.absoluteFill}>
      <Path
        d={`M0 0H${canvas.width}V${canvas.height}H0z${framePath}`}
        fill={palettes.dark.scrim}
        fillRule="evenodd"
      />
      <Path d={framePath} fill="none" stroke={palettes.dark.primary} strokeWidth={2} />
    </Svg>
  );
}
