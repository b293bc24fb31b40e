export const TATWEEL = '\u0640';

const DUAL_JOINING_LETTERS = 'ئبت-خس-غـ-هىي';
const JOINS_NEXT_PATTERN = new RegExp(`[${DUAL_JOINING_LETTERS}]\\p{M}*$`, 'u');
const JOINS_PREVIOUS_PATTERN = new RegExp(`^[${DUAL_JOINING_LETTERS}آأؤإاٱةد-زو]`);

/** Whether the last letter of `before` connects to the first letter of `after`. */
export function areJoined(before: string, after: string): boolean {
  return JOINS_NEXT_PATTERN.test(before) && JOINS_PREVIOUS_PATTERN.test(after);
}

/** Gives each part of a word a tatweel where it connects, so that it keeps its form when set alone. */
export function addJoiningStrokes(parts: readonly string[]): string[] {
  return parts.map((part, index) => {
    const hasPrefix = areJoined(parts[index - 1] ?? '', part) && !part.startsWith(TATWEEL);
    const hasSuffix = areJoined(part, parts[index + 1] ?? '') && !part.endsWith(TATWEEL);
    return `${hasPrefix ? TATWEEL : ''}${part}${hasSuffix ? TATWEEL : ''}`;
  });
}
