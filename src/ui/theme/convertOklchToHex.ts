import { clampNumber } from '@/domain/units/limits';

function encodeChannel(linearValue: number): string {
  const clippedValue = clampNumber(linearValue, 0, 1);
  const encodedValue = clippedValue <= 0.0031308 ? 12.92 * clippedValue : 1.055 * clippedValue ** (1 / 2.4) - 0.055;
  return Math.round(encodedValue * 255)
    .toString(16)
    .padStart(2, '0');
}

/** React Native does not parse `oklch()`. The coefficients define Oklab; a color outside sRGB is clipped. */
export function convertOklchToHex(lightness: number, chroma: number, hueDegrees: number): string {
  const greenRed = chroma * Math.cos((hueDegrees * Math.PI) / 180);
  const blueYellow = chroma * Math.sin((hueDegrees * Math.PI) / 180);
  const longCone = (lightness + 0.3963377774 * greenRed + 0.2158037573 * blueYellow) ** 3;
  const mediumCone = (lightness - 0.1055613458 * greenRed - 0.0638541728 * blueYellow) ** 3;
  const shortCone = (lightness - 0.0894841775 * greenRed - 1.291485548 * blueYellow) ** 3;
  const linearChannels = [
    4.0767416621 * longCone - 3.3077115913 * mediumCone + 0.2309699292 * shortCone,
    -1.2684380046 * longCone + 2.6097574011 * mediumCone - 0.3413193965 * shortCone,
    -0.0041960863 * longCone - 0.7034186147 * mediumCone + 1.707614701 * shortCone,
  ];
  return `#${linearChannels.map(encodeChannel).join('').toUpperCase()}`;
}
