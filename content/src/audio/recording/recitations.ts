import path from 'node:path';
import { hasQuotation, splitQuotations, toWesternDigits } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import { findCitedVerses, findVersesByText, getVerseKey } from '../../lesson-file/quran';
import { isObject, type JsonObject } from '../../json';
import type { ClipIndex } from '../clip-files';

/** A verse's six-digit key takes the place of a clip ID. */
function toClipId(verseKey: string): string {
  return verseKey.padStart(12, '0');
}

/** Reads the verse from a file name such as `112001.mp3` or `112-1.m4a`. */
export function parseVerseFileName(filePath: string): { clipId: string; reference: string } {
  const name = toWesternDigits(path.parse(filePath).name).trim();
  const [, surah, verse] = (
    /^(\d{3})(\d{3})$/.exec(name) ??
    /^(\d{1,3})[-_ ](\d{1,3})$/.exec(name) ??
    []
  ).map(Number);
  const verseKey = surah && verse && getVerseKey(surah, verse);
  if (!verseKey)
    throw new CommandError('the name must be a surah and one of its verses, such as 112001 for 112:1');
  return { clipId: toClipId(verseKey), reference: `${surah}:${verse}` };
}

function listValues(value: unknown): unknown[] {
  return [value, ...(isObject(value) ? Object.values(value).flatMap(listValues) : [])];
}

function findVerseUrl(index: ClipIndex, verseKey: string): string | undefined {
  return index.get(toClipId(verseKey))?.at(-1)?.url;
}

/** Cards that are each a whole verse get their recitations only together, so that none stands out. */
function linkVerseCards(cards: JsonObject[], index: ClipIndex): void {
  const urls = cards.map(({ text }) => {
    const verseKeys = index.size > 0 && typeof text === 'string' ? findVersesByText(text) : [];
    return verseKeys.map((verseKey) => findVerseUrl(index, verseKey)).find(Boolean);
  });
  cards.forEach((card, cardIndex) => {
    if (String(card.audio).startsWith('/media/recitations/')) delete card.audio;
    if (urls.every(Boolean)) card.audio ??= urls[cardIndex];
  });
}

/** Sets the recitations of the verses that `payload` shows, in place. A passage needs all of its verses. */
export function linkRecitations(payload: unknown, index: ClipIndex): void {
  if (!isObject(payload)) return;
  delete payload.recitations;
  if (!hasQuotation(JSON.stringify(payload))) return;
  const values = listValues(payload);
  for (const cards of values.filter(Array.isArray)) linkVerseCards(cards.filter(isObject), index);

  const citations = values
    .flatMap((value) => (typeof value === 'string' ? splitQuotations(value) : []))
    .flatMap((part) => (typeof part === 'string' ? [] : part.citation));
  const recitations = [...new Set(citations)].sort().flatMap((citation) => {
    const verses = findCitedVerses(citation).map((verseKey) => ({ audio: findVerseUrl(index, verseKey) }));
    return verses.length > 0 && verses.every(({ audio }) => audio) ? { citation, verses } : [];
  });
  if (recitations.length > 0) payload.recitations = recitations;
}
