import type { Stroke } from '@sunbula/core';
import { getDistance, type Point } from '@sunbula/core/pictures';

/** In hundredths of the board. */
const MAX_RESTING_DRIFT = 8;

interface Contact {
  stroke: Stroke;
  hasMoved: boolean;
  /** Whether another finger wrote or touched down during this contact. */
  wasAccompanied: boolean;
}

/** Turns touches into strokes. A finger that rests on the board while another one writes leaves no mark. */
export function createStrokeRecorder() {
  const contacts = new Map<number, Contact>();
  const isResting = ({ hasMoved, wasAccompanied }: Contact) => wasAccompanied && !hasMoved;
  return {
    addPoint(pointerId: number, point: Point): void {
      const contact = contacts.get(pointerId) ?? { stroke: [], hasMoved: false, wasAccompanied: false };
      contact.stroke.push(point);
      contact.hasMoved ||= getDistance(contact.stroke[0] ?? point, point) > MAX_RESTING_DRIFT;
      if (contact.hasMoved || !contacts.has(pointerId))
        for (const other of contacts.values()) other.wasAccompanied ||= other !== contact;
      contacts.set(pointerId, contact);
    },
    /** Returns the finished stroke, unless its finger was resting. */
    endStroke(pointerId: number): Stroke | undefined {
      const contact = contacts.get(pointerId);
      contacts.delete(pointerId);
      return contact && !isResting(contact) ? contact.stroke : undefined;
    },
    listPointerIds: () => [...contacts.keys()],
    listStrokes: () =>
      [...contacts.values()].filter((contact) => !isResting(contact)).map(({ stroke }) => stroke),
  };
}
