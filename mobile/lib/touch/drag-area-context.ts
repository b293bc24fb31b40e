import { createContext } from 'react';

/**
 * On a phone a `DragArea` cancels the press of a button inside it after a few points of movement. The
 * button therefore passes it a function that completes the press if the movement was only a slip.
 */
export const DragAreaContext = createContext<((completePress: () => void) => void) | null>(null);
