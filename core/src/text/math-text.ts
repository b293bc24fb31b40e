/** A numerator, denominator, base or radicand may itself hold notation. */
export type MathSegment =
  | { type: 'text'; text: string }
  | { type: 'fraction'; whole?: string; numerator: string; denominator: string }
  | { type: 'power'; base: string; exponent: string }
  | { type: 'root'; isCubeRoot: boolean; radicand: string }
  | { type: 'repeatingDecimal'; prefix: string; repetend: string }
  | { type: 'overline'; text: string }
  | { type: 'angleSign' };

const GROUP = String.raw`\((?:[^()]|\([^()]*\))+\)`;
const INTEGER = String.raw`\p{Nd}+(?:\u00A0\p{Nd}{3}(?![\p{Nd}/]))*`;
/** م and ث are missing because م/ث is a unit. */
const VARIABLE = String.raw`(?:جـ|[سصعلأبدنxyn])(?![\p{L}\p{M}])`;
const TERM = String.raw`(?:${INTEGER}(?:[,.٫]\p{Nd}+)?(?:${VARIABLE})?|${VARIABLE}|[☐□؟?]|${GROUP})`;
const FACTOR = String.raw`${TERM}(?:\^${TERM})?`;
const WHOLE_PART = String.raw`(\p{Nd}+|[☐□])[ \u00A0](?=[\p{Nd}☐□]+/[\p{Nd}☐□])`;
const NOTATION_PATTERN = new RegExp(
  [
    // A chain such as the date 7/1/2027 matches whole, so that no part of it becomes a fraction.
    `(?:${WHOLE_PART})?(${FACTOR})/(${FACTOR})((?:/${TERM})*)`,
    String.raw`(${TERM}|[\p{L}\p{M}]+)\^(${TERM})`,
    `[√∛](${FACTOR})`,
    String.raw`(\p{Nd}+[,.٫]\p{Nd}*)\[(\p{Nd}+)\]`,
    `¯(${GROUP})`,
    '([∢∠])',
    // Consuming plain words and numbers keeps a notation from starting inside one.
    String.raw`[\p{L}\p{M}]+|/?\p{Nd}+`,
  ].join('|'),
  'gu',
);
const TOKEN_PATTERN = new RegExp(String.raw`(?:${INTEGER}|\S)+|\s`, 'gu');

function stripParentheses(term: string): string {
  return /^\(.*\)$/.test(term) && !term.includes(')^(') ? term.slice(1, -1) : term;
}

function toNotationSegment([notation, ...captures]: RegExpMatchArray): MathSegment | undefined {
  const [whole, numerator, denominator, chain, base, exponent, radicand, prefix, repetend, name, angleSign] =
    captures;
  if (numerator && denominator && !chain)
    return {
      type: 'fraction',
      whole,
      numerator: stripParentheses(numerator),
      denominator: stripParentheses(denominator),
    };
  if (base && exponent) return { type: 'power', base, exponent: stripParentheses(exponent) };
  if (radicand)
    return { type: 'root', isCubeRoot: notation.startsWith('∛'), radicand: stripParentheses(radicand) };
  if (prefix && repetend) return { type: 'repeatingDecimal', prefix, repetend };
  if (name) return { type: 'overline', text: stripParentheses(name) };
  return angleSign ? { type: 'angleSign' } : undefined;
}

/** A blank between a number and a fraction stands for a sign. An en space keeps it from being a whole part. */
export function separateSignBlanks(text: string): string {
  return text.replace(/([\p{Nd})٪][ \u00A0][☐□])[ \u00A0](?=[\p{Nd}☐□]+\/)/gu, '$1\u2002');
}

/** Splits `source` into plain runs and the notations that need a two-dimensional layout. */
export function parseMathText(source: string): MathSegment[] {
  const text = separateSignBlanks(source);
  const segments: MathSegment[] = [];
  let offset = 0;
  for (const match of /[/^√∛[¯∢∠]/.test(text) ? text.matchAll(NOTATION_PATTERN) : []) {
    const segment = toNotationSegment(match);
    if (!segment) continue;
    if (match.index > offset) segments.push({ type: 'text', text: text.slice(offset, match.index) });
    segments.push(segment);
    offset = match.index + match[0].length;
  }
  if (offset < text.length) segments.push({ type: 'text', text: text.slice(offset) });
  return segments;
}

export function hasMathNotation(text: string): boolean {
  return parseMathText(text).some(({ type }) => type !== 'text');
}

export type MathWord = MathSegment[];

/** Splits `text` into groups of words that no-break spaces join. Grouped digits stay one word. */
export function splitMathWords(text: string): MathWord[][] {
  const groups: MathWord[][] = [[[]]];
  const appendSegment = (segment: MathSegment) => groups.at(-1)?.at(-1)?.push(segment);
  for (const segment of parseMathText(text)) {
    if (segment.type !== 'text') appendSegment(segment);
    else {
      for (const token of segment.text.match(TOKEN_PATTERN) ?? []) {
        if (token === '\u00A0') groups.at(-1)?.push([]);
        else if (/^\s$/.test(token)) groups.push([[]]);
        else appendSegment({ type: 'text', text: token });
      }
    }
  }
  return groups.map((words) => words.filter(({ length }) => length > 0)).filter(({ length }) => length > 0);
}

/** Left-to-right outlines in a 10 by 20 box. They are drawn because fonts lack the mirrored signs. */
export const MATH_SIGN_PATHS = {
  root: 'M.5 12.5L2.5 11L5.5 19L9.5 .6H10',
  angleSign: 'M9.5 5L.8 10L9.5 15M5 5Q8.5 10 5 15',
};
