import { expect, test } from 'vitest';
import { pinFormSchema } from './pin-schema';

test.each(['0427', '٠٤٢٧', '۰۴۲۷', ' 04 ٢٧\u200F'])('reads %j as 0427', (pin) => {
  expect(pinFormSchema.parse({ pin, repeatedPin: '0427', password: 'secret' }).pin).toBe('0427');
});

test.each([
  ['042', '042', 'pin'],
  ['04271', '04271', 'pin'],
  ['04a7', '04a7', 'pin'],
  ['0427', '0428', 'repeatedPin'],
])('rejects %s repeated as %s at %s', (pin, repeatedPin, field) => {
  expect(pinFormSchema.safeParse({ pin, repeatedPin, password: 'secret' }).error.issues[0].path).toEqual([
    field,
  ]);
});
