import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchLessons } from './lesson-search';

const lessons = [
  [1, 17, 'حَرْفُ الرَّاءِ', null],
  [1, 23, 'الأعداد ضمن ٩٩', 'الجمع والطرح'],
  [1, 29, 'القيمة المنزلية', 'الجمع والطرح'],
  [1, null, 'عبد الله في المستشفى', null],
  [2, 5, 'What’s your name?', null],
  [2, 21, 'الأعداد ضمن 999', null],
].map(([semester, printedPage, title, unitTitle]) => ({ semester, printedPage, title, unitTitle }));

test.each([
  [
    ['25', '٢٥', '۲۵', ' 025 ', 'ص٢٥', 'ص. ٢٥', 'صفحة 25', 'الصفحة رقم ٢٥', 'Page 25', 'p.25', '\u200F25'],
    [1, 5],
  ],
  [
    ['17', '20'],
    [0, 4],
  ],
  [['40'], [2]],
  [['4', '500', '9'.repeat(400), 'ص ٩٩', 'قسمة', '(.*)+x'], []],
  [['99', 'ضمن99', 'الاعداد ضمن ۹۹', '٩٩ أعداد'], [1]],
  [['حرف الراء', 'حرف الرا', 'الـــراء', 'حرفالراء'], [0]],
  [['القيمه المنزليه', 'قيمة', '«المنزلية»'], [2]],
  [['عبدالله', 'المستشفي'], [3]],
  [["what's your NAME", 'whats', 'name؟'], [4]],
  [
    ['الطرح', 'الجمع و الطرح'],
    [1, 2],
  ],
])('%j find the lessons at %j', (queries, expectedIndexes) => {
  for (const query of queries)
    expect(searchLessons(lessons, query), query).toEqual(expectedIndexes.map((index) => lessons[index]));
});

test('every page of a book finds the one lesson that contains it', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({ min: 1, max: 200 }), { minLength: 1 }),
      fc.nat(),
      (pages, offset) => {
        const book = pages.map((printedPage) => ({
          semester: 1,
          printedPage,
          title: 'درس',
          unitTitle: null,
        }));
        const page = Math.min(...pages) + (offset % (Math.max(...pages) - Math.min(...pages) + 1));
        expect(searchLessons(book, String(page))).toMatchObject([
          { printedPage: Math.max(...pages.filter((firstPage) => firstPage <= page)) },
        ]);
      },
    ),
    { seed: 1 },
  );
});
