import type { Language } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import { loadPackageJson } from '../package-files';
import { createSvgFile, createSvgMarkup, memoizeByKey } from './image-file';

interface Annotations {
  annotations: { annotations: Partial<Record<string, { tts?: string[] }>> };
}

interface IconSet {
  icons: Partial<Record<string, { body: string; width?: number; height?: number }>>;
  aliases: Partial<Record<string, { parent: string }>>;
}

export const EMOJI_SIZE = 128;
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);
const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

/** Digits, `#` and `*` have the Emoji property, but are emoji only as keycaps. */
export function isEmoji(grapheme: string): boolean {
  return /\p{Emoji}/u.test(grapheme) && !/^[\d#*]\p{Mn}*$/u.test(grapheme);
}

function stripVariationSelectors(emoji: string): string {
  return emoji.replaceAll('\uFE0F', '');
}

function listCodePoints(emoji: string): number[] {
  return Array.from(stripVariationSelectors(emoji), (character) => character.codePointAt(0) ?? 0);
}

function getIconName(emoji: string): string {
  const key = listCodePoints(emoji)
    .map((codePoint) => codePoint.toString(16).padStart(4, '0'))
    .join('-');
  const iconName = loadPackageJson<Partial<Record<string, string>>>('@iconify-json/noto/chars.json')[key];
  if (!iconName) throw new CommandError(`"${emoji}" (code points ${key}) is not a Noto emoji`);
  return iconName;
}

/** Returns the SVG elements of `emoji`, in a square of `EMOJI_SIZE`. */
export function getEmojiMarkup(emoji: string): string {
  const { icons, aliases } = loadPackageJson<IconSet>('@iconify-json/noto/icons.json');
  const iconName = getIconName(emoji);
  const icon = icons[aliases[iconName]?.parent ?? iconName];
  if (!icon) throw new Error(`@iconify-json/noto has no icon "${iconName}"`);
  const scale = EMOJI_SIZE / Math.max(icon.width ?? EMOJI_SIZE, icon.height ?? EMOJI_SIZE);
  return scale === 1 ? icon.body : `<g transform="scale(${scale})">${icon.body}</g>`;
}

export const getEmojiFile = memoizeByKey((emoji) =>
  createSvgFile(`noto/${getIconName(emoji)}`, () =>
    createSvgMarkup(EMOJI_SIZE, EMOJI_SIZE, getEmojiMarkup(emoji)),
  ),
);

/** Returns the CLDR name of `emoji`, or the emoji itself if CLDR has none. */
export function getEmojiName(emoji: string, language: Language): string {
  if (/^\p{Regional_Indicator}{2}$/u.test(emoji)) {
    const letters = listCodePoints(emoji).map((codePoint) => codePoint - REGIONAL_INDICATOR_OFFSET);
    return new Intl.DisplayNames(language, { type: 'region' }).of(String.fromCharCode(...letters)) ?? emoji;
  }
  const file = loadPackageJson<Annotations>(`cldr-annotations-full/annotations/${language}/annotations.json`);
  return file.annotations.annotations[emoji]?.tts?.[0] ?? emoji;
}
