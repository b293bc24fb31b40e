import { expect, test } from 'vitest';
import * as areas from '.';

function listKeys(translations, prefix = '') {
  const keys = Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key.replace(/_(zero|one|two|few|many|other)$/, '')]
      : listKeys(value, `${prefix}${key}.`),
  );
  return [...new Set(keys)].sort();
}

test.each(Object.entries(areas))('%s has the same keys in Arabic and English', (_name, { ar, en }) => {
  expect(listKeys(ar)).toEqual(listKeys(en));
});
