import { toTextbookNotation, type Language } from '@sunbula/core';
import { loadPackageJson } from '../package-files';
import { getIconName } from './emoji';

/** SVG elements in a box whose units are the pixels of the generated image. */
export interface Drawing {
  width: number;
  height: number;
  elements: string[];
  /** A video starts with this many elements and adds the others in order. The default is all. */
  initialElementCount?: number;
}

export const COLORS = { text: '#1d2a22', grid: '#c5ccc2', surface: '#ffffff', accent: '#d9480f' };
const SERIES_COLORS = [
  { fill: '#ffc94d', stroke: '#9a6700', tint: '#fff3d1' },
  { fill: '#6cb4f5', stroke: '#155fa8', tint: '#dfeefc' },
  { fill: '#7ccb83', stroke: '#26702e', tint: '#e0f3e1' },
  { fill: '#f59a8f', stroke: '#ad2f23', tint: '#fde4e1' },
] as const;

export function getSeriesColor(index: number) {
  return SERIES_COLORS[index % SERIES_COLORS.length] ?? SERIES_COLORS[0];
}

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function createElement(
  name: string,
  attributes: Record<string, string | number>,
  content = '',
): string {
  const attributeText = Object.entries(attributes).map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${attributeText.join('')}>${content}</${name}>`;
}

export function drawPath(
  pathData: string,
  strokeWidth: number,
  stroke: string = COLORS.text,
  fill = 'none',
): string {
  return createElement('path', {
    d: pathData,
    fill,
    stroke,
    'stroke-width': strokeWidth,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });
}

/** Draws `text` centred on (x, y). */
export function drawText(
  text: string,
  x: number,
  y: number,
  fontSize: number,
  fill: string = COLORS.text,
): string {
  const font = { 'font-family': 'Noto Naskh Arabic', 'font-weight': 700, 'font-size': fontSize };
  return createElement('text', { x, y: y + 0.3 * fontSize, fill, 'text-anchor': 'middle', ...font }, text);
}

export function formatNumber(value: number | string, language: Language): string {
  return language === 'ar' ? toTextbookNotation(String(value)) : String(value);
}

interface IconSet {
  icons: Partial<Record<string, { body: string; width?: number; height?: number }>>;
  aliases: Partial<Record<string, { parent: string }>>;
  width: number;
  height: number;
}

/** Draws `emoji` centred on (x, y). */
export function drawEmoji(emoji: string, x: number, y: number, size: number): string {
  const iconSet = loadPackageJson<IconSet>('@iconify-json/noto/icons.json');
  const iconName = getIconName(emoji);
  const icon = iconSet.icons[iconSet.aliases[iconName]?.parent ?? iconName];
  if (!icon) throw new Error(`@iconify-json/noto has no icon "${iconName}"`);
  const viewBox = `0 0 ${icon.width ?? iconSet.width} ${icon.height ?? iconSet.height}`;
  return createElement(
    'svg',
    { x: x - size / 2, y: y - size / 2, width: size, height: size, viewBox },
    icon.body,
  );
}

const OPERATOR_PATHS: Partial<Record<string, string>> = {
  '+': 'M-4 0H4M0-4V4',
  '−': 'M-4 0H4',
  '×': 'M-3-3L3 3M3-3L-3 3',
  '÷': 'M-4 0H4M0-3.2v.1M0 3.1v.1',
  '=': 'M-4-1.8H4M-4 1.8H4',
  '→': 'M-4.5 0H4.5M1-3.5L4.5 0L1 3.5',
  '?': 'M-3-3.5C-3-8 3.5-8 3.5-3.8C3.5-1 0-1 0 2.2M0 6v.1',
};

/** Draws an operator centred on (x, y), mirrored for Arabic. */
export function drawOperator(
  operator: string,
  x: number,
  y: number,
  size: number,
  language: Language,
): string {
  const scale = size / 10;
  const transform = `translate(${x} ${y}) scale(${language === 'ar' ? -scale : scale} ${scale})`;
  return createElement('g', { transform }, drawPath(OPERATOR_PATHS[operator] ?? '', 1.6));
}
