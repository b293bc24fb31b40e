import { splitWords, toWesternDigits } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import { z } from 'zod';
import { HADITH_FILE_PATH } from '../paths';
import { MIN_CITED_WORD_COUNT } from './quran';
import { parseYamlFile } from './read-yaml-file';

const hadithFileSchema = z.record(
  z.string(),
  z.strictObject({
    collection: z.string(),
    number: z.string(),
    text: z.string().normalize('NFC'),
    /** The public copies whose wording `text` was compared with. */
    copies: z.array(z.string()).min(2),
  }),
);

let hadithByKey: z.output<typeof hadithFileSchema> | undefined;

/** `reference` is a key of the hadith file, such as `bukhari-13` or `bukhari-13 words 2-4`. */
export function formatHadithQuotation(reference: string, { hasCitation = true } = {}) {
  hadithByKey ??= parseYamlFile(HADITH_FILE_PATH, hadithFileSchema);
  const [, key = '', first, last] =
    /^(\S+)(?: words (\d+)-(\d+))?$/.exec(toWesternDigits(reference).trim()) ?? [];
  const hadith = Object.hasOwn(hadithByKey, key) ? hadithByKey[key] : undefined;
  if (!hadith)
    throw new CommandError(
      `"${reference}" must be a key of content/hadith.yaml, optionally with "words 2-4"`,
    );

  const words = splitWords(hadith.text);
  const [firstNumber, lastNumber] = [Number(first ?? 1), Number(last ?? words.length)];
  if (firstNumber < 1 || firstNumber > lastNumber || lastNumber > words.length)
    throw new CommandError(`hadith ${key} has words 1-${words.length}, got ${first}-${last}`);
  const speech = words.slice(firstNumber - 1, lastNumber).join(' ');
  const text = speech.replace(/[،؛]$/, '');
  if (!hasCitation) return { display: text, speech };
  const isShortExcerpt = first && lastNumber - firstNumber + 1 < MIN_CITED_WORD_COUNT;
  return { display: isShortExcerpt ? `«${text}»` : `«${text}» (${hadith.collection})`, speech };
}
