import type { TextStyle } from 'react-native';
import { FONT_SIZES, ROOT_FONT_SIZE } from '@/lib/theme';

/** The line height that «أُ» needs in Noto Naskh, in em. */
const VOWELLED_LINE_HEIGHT = 1.9;
const MARK_PATTERN = /[\p{M}آأ]/u;

const toPoints = (length = '0') => parseFloat(length) * (length.endsWith('rem') ? ROOT_FONT_SIZE : 1);

/**
 * Native text clips at its line box. Returns a line height that holds the marks of Naskh `text`, with the
 * margin that cancels its effect on the layout of a single line.
 */
export function fitNaskhMarks(text: string, size: keyof typeof FONT_SIZES, style: TextStyle = {}) {
  const { fontSize = toPoints(FONT_SIZES[size][0]), lineHeight = toPoints(FONT_SIZES[size][1]) } = style;
  const fittedLineHeight = Math.ceil(fontSize * VOWELLED_LINE_HEIGHT);
  if (fittedLineHeight <= lineHeight || !MARK_PATTERN.test(text)) return undefined;
  return { lineHeight: fittedLineHeight, marginVertical: (lineHeight - fittedLineHeight) / 2 };
}
