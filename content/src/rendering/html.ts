import {
  detectTextDirection,
  getBookDirection,
  getBookLanguage,
  isolateLatinPhrases,
  parseMathText,
  type MathSegment,
  type SubjectId,
} from '@sunbula/core';
import { drawPicture } from '../pictures/draw-picture';
import type { Picture } from '../pictures/parse-picture';
import type { Drawing } from '../pictures/svg';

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
  .power { display: inline-flex }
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

function renderParts(className: string, ...parts: string[]): string {
  return `<span class="${className}">${parts.map((part) => `<span>${renderPlainText(part)}</span>`).join('')}</span>`;
}

function renderSegment(segment: MathSegment): string {
  switch (segment.type) {
    case 'text':
      return renderPlainText(segment.text);
    case 'fraction':
      return renderParts('fraction', segment.numerator, segment.denominator);
    case 'power':
      return renderParts('power', segment.base, segment.exponent);
    case 'repeatingDecimal':
      return renderParts('repeating', segment.prefix, segment.repetend);
  }
}

/** Renders lesson text in its own direction, with mathematical notation laid out. */
export function renderText(text: string, subjectId: SubjectId): string {
  const direction = detectTextDirection(text, getBookDirection(subjectId));
  const unbrokenText = text.replace(EQUATION_SPACE_PATTERN, '\u00A0');
  const words = (direction === 'rtl' ? isolateLatinPhrases(unbrokenText) : unbrokenText)
    .split(' ')
    .map((word) => `<span class="word">${parseMathText(word).map(renderSegment).join('')}</span>`);
  return `<span dir="${direction}">${words.join(' ')}</span>`;
}

export function drawWidePicture(picture: Picture, subjectId: SubjectId): Drawing {
  return drawPicture({ picture, layout: 'wide', language: getBookLanguage(subjectId) });
}
