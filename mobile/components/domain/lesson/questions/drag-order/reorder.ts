export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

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
export function findDropIndex(
  slots: readonly Rectangle[],
  fromIndex: number,
  translation: { x: number; y: number },
): number {
  const origin = slots[fromIndex];
  if (!origin) return fromIndex;
  const centerX = origin.x + origin.width / 2 + translation.x;
  const centerY = origin.y + origin.height / 2 + translation.y;
  const distances = slots.map(({ x, y, width, height }) =>
    Math.hypot(Math.max(x - centerX, 0, centerX - x - width), Math.max(y - centerY, 0, centerY - y - height)),
  );
  return distances.indexOf(Math.min(...distances));
}
