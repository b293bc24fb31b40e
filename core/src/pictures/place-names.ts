import type { Canvas } from './canvas';
import { joinDescriptions } from './marks';

export const MIN_EXPONENT = -3;

const PLACE_NAMES = {
  ar: [
    'أجزاء من ألف',
    'أجزاء من مئة',
    'أجزاء من عشرة',
    'آحاد',
    'عشرات',
    'مئات',
    'آحاد الألوف',
    'عشرات الألوف',
    'مئات الألوف',
  ],
  en: [
    'Thousandths',
    'Hundredths',
    'Tenths',
    'Ones',
    'Tens',
    'Hundreds',
    'Thousands',
    'Ten thousands',
    'Hundred thousands',
  ],
};

/** Names the decimal position whose value is 10 to the power of `exponent`, from -3 to 5. */
export function getPlaceName({ language }: Canvas, exponent: number): string {
  return PLACE_NAMES[language][exponent - MIN_EXPONENT] ?? '';
}

/** English names are too long for a column's heading, which shows the position's value instead. */
export function getPlaceHeading(canvas: Canvas, exponent: number): string {
  return canvas.selectText(getPlaceName(canvas, exponent), formatPlaceValue(exponent));
}

export function formatPlaceValue(exponent: number): string {
  return (10 ** exponent).toFixed(Math.max(0, -exponent));
}

/** Lists the count in each position, and not the number, which a question may ask for. */
export function describePlaceCounts(canvas: Canvas, digits: string): string {
  const counts = [...digits]
    .reverse()
    .map((digit, exponent) => `${getPlaceName(canvas, exponent)} (${digit})`);
  return joinDescriptions(canvas, counts);
}
