const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function getRelativeLuminance(hexColor: string): number {
  return CHANNEL_WEIGHTS.reduce((luminance, weight, index) => {
    const value = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearValue;
  }, 0);
}

/** Returns the WCAG 2 contrast ratio of two `#RRGGBB` colours. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
