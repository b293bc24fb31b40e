import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { toArabicIndicDigits } from '@sunbula/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../../test/support/lesson-files';
import { parsePageList, readPageList } from './page-list';

const TITLES = ['أَرْكانُ الإسلام', 'الماء، والهواء', 'سورة البقرة (١)'];
const buildLessons = (titles) => titles.map((title, index) => ({ id: String(index), title }));
const LESSONS = buildLessons(TITLES);
const listPages = ({ pageByLessonId }, lessons = LESSONS) => lessons.map(({ id }) => pageByLessonId.get(id));

test.each([
  'اركان الاسلام 4\nالماء، والهواء 12\nسوره البقره 1 20',
  'الفهرس\n\nالدرس الأول: أركان الإسلام ..... ٤\n٢- الماء والهواء (ص ١٢)\nسورة البقرة ١ - ٢٠\n',
  'أركان الإسلام، 4\nالماء، والهواء، 12\nسورة البقرة (1)، 20',
  'Book;;\r\n\r\nTitle;Hours;Page\r\nأركان الإسلام;2;4,0\r\n"الماء، والهواء";3;12-15\r\nسورة البقرة (1);2;p. 20\r\n;;',
  '4\tأركان الإسلام\n12\tالماء، والهواء\n20\tسورة البقرة (1)',
  '1,أركان الإسلام,أركان الإسلام,4\n2,أركان الإسلام,الماء والهواء,12\n3,أركان الإسلام,سورة البقرة 1,20',
])('reads %j', (text) => {
  const pageList = parsePageList(text, LESSONS);
  expect([listPages(pageList), pageList.unmatchedLines]).toEqual([[4, 12, 20], []]);
});

test('any separator, digit set and order gives the same pages', () => {
  const pagesArbitrary = fc.uniqueArray(fc.integer({ min: 4, max: 999 }), { minLength: 3, maxLength: 3 });
  const separatorArbitrary = fc.constantFrom(' ', ',', ', ', ';', '\t', ' | ', '، ', ' ... ', ': ', ' صفحة ');
  const orderArbitrary = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
  fc.assert(
    fc.property(
      pagesArbitrary,
      separatorArbitrary,
      orderArbitrary,
      fc.boolean(),
      (pages, separator, order, isArabic) => {
        const text = order.map((index) => TITLES[index] + separator + pages[index]).join('\n');
        expect(listPages(parsePageList(isArabic ? toArabicIndicDigits(text) : text, LESSONS))).toEqual(pages);
      },
    ),
    { seed: 21, numRuns: 200 },
  );
});

test('lessons that share a title take its pages in order, and a longer title is no match', () => {
  const lessons = buildLessons(['تلاوة', 'الماء', 'تلاوة']);
  const pageList = parsePageList('تلاوة,30\nأهمية الماء,9\nتلاوة,5', lessons);
  expect([listPages(pageList, lessons), pageList.unmatchedLines]).toEqual([
    [5, undefined, 30],
    ['line 2 "أهمية الماء 9"'],
  ]);
});

test.each([
  ['أركان الإسلام,4,9\nالماء والهواء,12,15', 'columns 2 and 3 both could hold the page'],
  ['أركان الإسلام,4\nأركان الإسلام,9', 'line 2 "أركان الإسلام 9": the book has 1 lesson(s)'],
  ['1,أركان الإسلام\n2,الماء والهواء', "no line has a lesson's title and a page"],
  ['', "no line has a lesson's title and a page"],
])('rejects %j', (text, message) => {
  expect(() => parsePageList(text, LESSONS)).toThrow(message);
});

test("reads a spreadsheet's Unicode text, and names the fix for another encoding", async () => {
  const filePath = path.join(createTemporaryDirectory(), 'pages.txt');
  writeFileSync(filePath, '\uFEFFأركان الإسلام\t4', 'utf16le');
  expect(listPages(await readPageList(filePath, LESSONS))[0]).toBe(4);
  writeFileSync(filePath, Buffer.from([0xc7, 0xe1, 0x2c, 0x34]));
  await expect(readPageList(filePath, LESSONS)).rejects.toThrow('Save it as "CSV UTF-8"');
});
