import { getDistanceToRectangle, type Point, type Rectangle } from '@/lib/touch/geometry';

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}

export function swapItems(ids: readonly string[], firstId: string, secondId: string): string[] {
  return ids.map((id) => (id === firstId ? secondId : id === secondId ? firstId : id));
}

/**
 * Returns the index of the slot nearest to the centre of slot `fromIndex` after `translation`. It
 * works in screen coordinates, so it is the same in both text directions.
 */
export function findDropIndex(slots: readonly Rectangle[], fromIndex: number, translation: Point): number {
  const origin = slots[fromIndex];
  if (!origin) return fromIndex;
  const center = {
    x: origin.x + origin.width / 2 + translation.x,
    y: origin.y + origin.height / 2 + translation.y,
  };
  const distances = slots.map((slot) => getDistanceToRectangle(center, slot));
  return distances.indexOf(Math.min(...distances));
}
