import { expect, it } from 'vitest';
import { parseImportArguments } from './command-line';

const parseCommandLine = (text) => parseImportArguments(text.split(' '));

it('accepts Arabic-Indic digits, any letter case and a negative offset', () => {
  expect(parseCommandLine('كتاب.pdf --subject Mathematics --grade ٣ --semester ٢ --page-offset=-4')).toEqual({
    filePath: 'كتاب.pdf',
    subjectId: 'mathematics',
    grade: 3,
    semester: 2,
    pageOffset: -4,
  });
});

it.each([
  ['--subject arabic --grade 1 --semester 1', 'Expected one FILE argument and received 0'],
  ['my book.pdf --subject arabic --grade 1 --semester 1', 'Expected one FILE argument and received 2'],
  ['a.pdf --grade 1 --semester 1', '--subject is required'],
  ['a.pdf --subject arabic --grade 1', '--semester is required'],
  ['a.pdf --subject arabic --grade 7 --semester 1', '--grade is "7" and must be an integer from 1 to 6'],
  ['a.pdf --subject arabic --grade 1 --semester 1 --page-offset 1.5', '--page-offset is "1.5"'],
  ['a.pdf --subject arabic --grade 1 --semester 1 --page-offset=', '--page-offset is ""'],
])('rejects %s', (text, message) => {
  expect(() => parseCommandLine(text)).toThrow(message);
});
