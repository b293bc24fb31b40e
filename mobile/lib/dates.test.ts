import { expect, test } from 'vitest';
import { formatCountdown, formatDate, formatDateTime, formatMinutes } from './dates';
import { i18n } from './i18n';

const arabic = i18n.getFixedT('ar');
const english = i18n.getFixedT('en');
const NOW = new Date(2027, 0, 7, 21, 5);

test('dates have Levantine month names, and a year only outside the current one', () => {
  expect(formatDate(NOW, arabic, NOW)).toBe('٧ كانون الثاني');
  expect(formatDate(new Date(2026, 11, 31), arabic, NOW)).toBe('٣١ كانون الأول ٢٠٢٦');
  expect(formatDate(new Date(2026, 8, 1), english, NOW)).toBe('1 September 2026');
});

test('times use the 12-hour clock', () => {
  expect(formatDateTime(NOW, arabic, NOW)).toBe('الخميس ٧ كانون الثاني، ٩:٠٥\u00A0مساءً');
  expect(formatDateTime(new Date(2027, 0, 9, 0, 30), english, NOW)).toBe('Saturday 9 January, 12:30\u00A0am');
});

test.each([
  [0, 'أقل من دقيقة', 'Under a minute'],
  [1, 'دقيقة واحدة', '1 minute'],
  [2, 'دقيقتان', '2 minutes'],
  [8, '٨ دقائق', '8 minutes'],
  [11, '١١ دقيقة', '11 minutes'],
  [100, '١٠٠ دقيقة', '100 minutes'],
  [103, '١٠٣ دقائق', '103 minutes'],
])('%i minutes take the right plural', (minutes, expectedArabic, expectedEnglish) => {
  expect(formatMinutes(minutes, arabic)).toBe(expectedArabic);
  expect(formatMinutes(minutes, english)).toBe(expectedEnglish);
});

test('a countdown rounds up', () => {
  expect(formatCountdown(299_001, arabic)).toBe('٥:٠٠');
  expect(formatCountdown(1, english)).toBe('0:01');
});
