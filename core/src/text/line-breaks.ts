/** The longest run that fits one line of a prompt on a 360 pt screen. */
const MAX_RUN_LENGTH = 17;

const OPERAND = String.raw`\(?[\p{Nd}☐](?:[\p{Nd}☐/^\[\]]|[,.٫](?=[\p{Nd}\[])| (?=\p{Nd}+/))*\)?`;
const createChainPattern = (operators: string) =>
  new RegExp(`${OPERAND}(?: [${operators}] ${OPERAND})*`, 'gu');

/** Widest first, so that an equation that is too long still keeps each side, or each mixed number, whole. */
const RUN_PATTERNS = [
  createChainPattern('+−×÷:=<>'),
  createChainPattern('+−×÷:'),
  new RegExp(`${OPERAND}(?: ،)?`, 'gu'),
  // A verse number follows its verse, of which only the last character counts in the run's length.
  /[\p{L}\p{M}] \(\p{Nd}+\)/gu,
  /\[[^[\]]+\]/g,
  /[a-z](?:[a-z ,'’]*[a-z])?/gi,
];

/**
 * Joins the short equations, mixed numbers, verse numbers, citations and English phrases of right-to-left
 * `text` with no-break spaces, because their parts read in the wrong order or sense across two lines.
 */
export function insertNoBreakSpaces(text: string): string {
  return RUN_PATTERNS.reduce(
    (result, pattern) =>
      result.replace(pattern, (run) => (run.length <= MAX_RUN_LENGTH ? run.replaceAll(' ', '\u00A0') : run)),
    text,
  );
}
