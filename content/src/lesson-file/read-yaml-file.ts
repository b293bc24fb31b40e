import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';
import { CommandError } from '@sunbula/runtime';
import { parseDocument, visit, type Document } from 'yaml';
import { z } from 'zod';

const MAX_FILE_BYTE_SIZE = 100_000;

/** The books write decimals with a comma, at which YAML would silently split `[٠,٥]` into two items. */
function rejectSplitDecimals(document: Document, text: string): void {
  visit(document, {
    Scalar(_key, { range }) {
      const [start, end] = range ?? [0, 0];
      const integerPart = /\p{Nd}+$/u.exec(text.slice(start, end));
      const fractionPart = /^,\p{Nd}+/u.exec(text.slice(end));
      if (!integerPart || !fractionPart) return;
      throw new CommandError(
        `line ${text.slice(0, end).split('\n').length}: the comma in "${integerPart[0]}${fractionPart[0]}" ` +
          'separates two values; quote the value if it is a decimal, or else add a space after the comma',
      );
    },
  });
}

/** Reads a file with the failsafe schema, in which every scalar is a string. */
export function readYamlFile(filePath: string): unknown {
  const { size } = statSync(filePath);
  if (size > MAX_FILE_BYTE_SIZE)
    throw new CommandError(`has ${size} bytes; the limit is ${MAX_FILE_BYTE_SIZE}`);
  const bytes = readFileSync(filePath);
  if (!isUtf8(bytes)) throw new CommandError('is not valid UTF-8; save the file with the UTF-8 encoding');
  // Pasted text carries no-break spaces, which YAML does not treat as separators.
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n').replaceAll('\u00A0', ' ');

  const document = parseDocument(text, { schema: 'failsafe', logLevel: 'error' });
  if (document.errors[0]) throw document.errors[0];
  if (!document.contents) throw new CommandError('is empty');
  rejectSplitDecimals(document, text);
  return document.toJS();
}

/** Throws a CommandError that names `filePath` if the file does not satisfy `schema`. */
export function parseYamlFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(readYamlFile(filePath));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw new CommandError(
      `${filePath}: ${error instanceof z.ZodError ? z.prettifyError(error) : error.message}`,
    );
  }
}
