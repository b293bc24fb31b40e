import { splitWords } from '@sunbula/core';
import { ContentError } from '../finding';
import { formatQuranQuotation } from './quran';

export interface RichText {
  display: string;
  speech: string;
  /** The spoken form of each whitespace-separated token of `display`. */
  spokenTokens: string[];
}

interface Segment {
  display: string;
  speech: string;
}

const NOTATION_PATTERN = /\(\((?!\([^()]*\|)((?:[^()]|\([^()]*\))*)\)\)/;

function parseNotation(notation: string, hasCitation: boolean): Segment {
  const reference = /^\s*quran\s(.*)$/s.exec(notation)?.[1];
  if (reference) return { display: formatQuranQuotation(reference, { hasCitation }), speech: '' };
  const separatorIndex = notation.lastIndexOf('|');
  if (separatorIndex === -1) {
    throw new ContentError(`((${notation})) must be ((displayed|spoken)) or ((quran 112:1))`);
  }
  return {
    display: notation.slice(0, separatorIndex).trim(),
    speech: notation.slice(separatorIndex + 1).trim(),
  };
}

function collapseWhitespace(text: string): string {
  return text.replace(/[ \t]+/g, ' ').trim();
}

/** Splits a segment into tokens and whitespace. Unless the word counts match, the first token gets all speech. */
function splitSegment({ display, speech }: Segment): Segment[] {
  const spokenWords = splitWords(speech);
  const spokenForms = spokenWords.length === splitWords(display).length ? spokenWords : [speech];
  return (display.match(/\s+|\S+/g) ?? ['']).map((part) => ({
    display: part,
    speech: /\s/.test(part) ? ' ' : (spokenForms.shift() ?? ''),
  }));
}

function listSpokenTokens(segments: Segment[]): string[] {
  const tokens = [''];
  let precedingDisplay = '';
  for (const { display, speech } of segments.flatMap(splitSegment)) {
    if (/\S/.test(display) && /\S\s+$/.test(precedingDisplay)) {
      tokens.push('');
      precedingDisplay = '';
    }
    tokens[tokens.length - 1] += speech;
    precedingDisplay += display;
  }
  return precedingDisplay.trim() === '' ? [] : tokens.map(collapseWhitespace);
}

/** Resolves the `((…))` notations of `source` into the displayed and the spoken text. */
export function parseRichText(source: string, { hasCitation = true } = {}): RichText {
  const segments = source.split(NOTATION_PATTERN).map((part, index) => {
    if (index % 2 === 1) return parseNotation(part, hasCitation);
    if (part.includes('((')) throw new ContentError('has "((" without a matching "))"');
    return { display: part, speech: part };
  });
  return {
    display: collapseWhitespace(segments.map(({ display }) => display).join('')),
    speech: collapseWhitespace(segments.map(({ speech }) => speech).join('')),
    spokenTokens: listSpokenTokens(segments),
  };
}

export function hasSpokenWords({ speech }: RichText): boolean {
  return /[\p{L}\p{N}]/u.test(speech);
}
