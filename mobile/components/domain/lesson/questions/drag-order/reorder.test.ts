import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findDropIndex, moveItem, swapItems } from './reorder';

const rightToLeftSlots = [200, 100, 0].map((x) => ({ x, y: 0, width: 90, height: 60 }));

test.each([
  [-260, 'BCA'],
  [-100, 'BAC'],
  [-20, 'ABC'],
  [80, 'ABC'],
])('dragging the rightmost of A, B, C by %i px gives %s', (x, expectedOrder) => {
  expect(moveItem([...'ABC'], 0, findDropIndex(rightToLeftSlots, 0, { x, y: 15 })).join('')).toBe(
    expectedOrder,
  );
});

test('moving and swapping keep every card exactly once', () => {
  const ids = [...'ABCDE'];
  fc.assert(
    fc.property(fc.nat(4), fc.nat(4), (fromIndex, toIndex) => {
      for (const order of [moveItem(ids, fromIndex, toIndex), swapItems(ids, ids[fromIndex], ids[toIndex])]) {
        expect(order[toIndex]).toBe(ids[fromIndex]);
        expect(order.sort()).toEqual(ids);
      }
    }),
    { seed: 7 },
  );
});
