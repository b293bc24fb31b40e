import {
  detectTextDirection,
  getBookDirection,
  groupLongNumbers,
  isolateLatinPhrases,
  joinDigitGroups,
  MATH_SIGN_PATHS,
  parseMathText,
  splitMathWords,
  toTextbookNotation,
  type MathSegment,
  type SubjectId,
  type TextDirection,
} from '@sunbula/core';

/** The generators run without a database, so these repeat the initial rows of `subjects`. */
export const SUBJECT_COLORS: Record<SubjectId, string> = {
  arabic: '#B45A00',
  mathematics: '#1565C0',
  english: '#6F47B8',
  islamic: '#00796B',
  science: '#AD1457',
  social: '#6D4C41',
};

export const TEXT_STYLE_SHEET = `
  body { color: #1d2a22; text-wrap: pretty }
  .word { white-space: nowrap }
  [dir='rtl'] { font-family: 'Noto Naskh Arabic', Cairo }
  [dir='ltr'] { font-family: Cairo }
  .fraction { display: inline-flex; flex-direction: column; vertical-align: middle; text-align: center;
    line-height: 1.15; min-width: 0.9em; margin-inline: 0.1em }
  .fraction > :last-child, .repeating > :last-child { border-top: 0.06em solid }
  .mixed { display: inline-flex; direction: ltr; align-items: center; vertical-align: middle }
  .power, .radical { display: inline-flex }
  .radical, .sign { vertical-align: middle }
  .overline { display: inline-block; border-top: 0.06em solid; line-height: 1.3 }
  .sign { position: relative; display: inline-block; width: 0.62em }
  .sign.angleSign { height: 1.3em }
  .sign svg { position: absolute; inset: 0; width: 100%; height: 100%; fill: none; stroke: currentColor }
  .sign:dir(rtl) svg { scale: -1 1 }
  .sign sup { position: absolute; inset-inline-start: 0; font-size: 0.65em; line-height: 1 }
  .sign sup::before { content: '3' }
  .sign sup:dir(rtl)::before { content: '٣' }
  .power > :last-child { font-size: 0.65em; line-height: 1.5 }
  .repeating { display: inline-flex; direction: ltr; align-items: baseline }
  .repeating > :last-child { line-height: 1 }
  .blank { display: inline-block; width: 0.95em; height: 0.95em; margin: 0.08em; vertical-align: middle;
    border: 0.05em solid; border-radius: 0.14em; background: #fff }
`;

/** A space inside an equation, where a line must not break. A long equation breaks before `=`. */
const EQUATION_SPACE_PATTERN = /(?<=[\p{Nd}+−×÷=:<>☐]) (?=[\p{Nd}+−×÷:<>☐])/gu;

function renderPlainText(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replace(/[☐□]/g, '<span class="blank"></span>');
}

function renderWord(word: MathSegment[]): string {
  return word.map(renderSegment).join('');
}

function renderParts(className: string, ...parts: string[]): string {
  return `<span class="${className}">${parts.map((part) => `<span>${renderWord(parseMathText(part))}</span>`).join('')}</span>`;
}

function renderSign(name: keyof typeof MATH_SIGN_PATHS, content = ''): string {
  return `<span class="sign ${name}"><svg viewBox="0 0 10 20" preserveAspectRatio="none"><path d="${MATH_SIGN_PATHS[name]}"/></svg>${content}</span>`;
}

function renderSegment(segment: MathSegment): string {
  switch (segment.type) {
    case 'text':
      return renderPlainText(segment.text);
    case 'fraction': {
      const fraction = renderParts('fraction', segment.numerator, segment.denominator);
      return segment.whole
        ? `<span class="mixed">${renderPlainText(segment.whole)}${fraction}</span>`
        : fraction;
    }
    case 'power':
      return renderParts('power', segment.base, segment.exponent);
    case 'root':
      return `<span class="radical">${renderSign('root', segment.isCubeRoot ? '<sup></sup>' : '')}${renderParts('overline', segment.radicand)}</span>`;
    case 'repeatingDecimal':
      return renderParts('repeating', segment.prefix, segment.repetend);
    case 'overline':
      return renderParts('overline', segment.text);
    case 'angleSign':
      return renderSign('angleSign');
  }
}

/** Renders `text` in `direction`, with mathematical notation laid out. */
export function renderDirectedText(text: string, direction: TextDirection): string {
  const unbrokenText = joinDigitGroups(text).replace(EQUATION_SPACE_PATTERN, '\u00A0');
  const groups = splitMathWords(direction === 'rtl' ? isolateLatinPhrases(unbrokenText) : unbrokenText).map(
    (words) => `<span class="word">${words.map(renderWord).join(' ')}</span>`,
  );
  return `<span dir="${direction}">${groups.join(' ')}</span>`;
}

/** Renders lesson text in its own direction. */
export function renderText(text: string, subjectId: SubjectId): string {
  const direction = detectTextDirection(text, getBookDirection(subjectId));
  const hasTextbookNotation = subjectId === 'mathematics' && direction === 'rtl';
  return renderDirectedText(
    hasTextbookNotation ? groupLongNumbers(toTextbookNotation(text)) : text,
    direction,
  );
}
