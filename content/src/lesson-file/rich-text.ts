import { splitWords } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import { formatHadithQuotation } from './hadith';
import { formatQuranQuotation } from './quran';

export interface RichText {
  display: string;
  speech: string;
  /** The spoken form of each whitespace-separated token of `display`. */
  spokenTokens: string[];
  /** For each `((+))`, the index of the spoken word that follows it. */
  cueWordIndexes?: number[];
}

interface Segment {
  display: string;
  speech: string;
}

const NOTATION_PATTERN = /\(\((?!\([^()]*\|)((?:[^()]|\([^()]*\))*)\)\)/;

const CUE: Segment = { display: '', speech: '' };

function parseNotation(notation: string, hasCitation: boolean): Segment {
  if (notation.trim() === '+') return CUE;
  const reference = /^\s*quran\s(.*)$/s.exec(notation)?.[1];
  if (reference) return { display: formatQuranQuotation(reference, { hasCitation }), speech: '' };
  const hadithReference = /^\s*hadith\s(.*)$/s.exec(notation)?.[1];
  if (hadithReference) return formatHadithQuotation(hadithReference, { hasCitation });
  const separatorIndex = notation.lastIndexOf('|');
  if (separatorIndex === -1) {
    throw new CommandError(`((${notation})) must be ((displayed|spoken)), ((+)) or ((quran 112:1))`);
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
    if (part.includes('((')) throw new CommandError('has "((" without a matching "))"');
    return { display: part, speech: part };
  });
  const cueWordIndexes = segments.flatMap((segment, index) =>
    segment === CUE
      ? splitWords(
          segments
            .slice(0, index)
            .map(({ speech }) => speech)
            .join(''),
        ).length
      : [],
  );
  return {
    display: collapseWhitespace(segments.map(({ display }) => display).join('')).replaceAll('٫', ','),
    speech: collapseWhitespace(segments.map(({ speech }) => speech).join('')),
    spokenTokens: listSpokenTokens(segments),
    ...(cueWordIndexes.length > 0 && { cueWordIndexes }),
  };
}

export function hasSpokenWords({ speech }: RichText): boolean {
  return /[\p{L}\p{N}]/u.test(speech);
}
