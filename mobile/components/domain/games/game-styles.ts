import type { GameId } from '@sunbula/core';

/** `glyphs` identify the game to a pupil who cannot read. */
export const GAME_STYLES: Record<GameId, { color: string; glyphs: string[] }> = {
  letters: { color: '#B45309', glyphs: ['أ', 'ب', 'ت'] },
  numbers: { color: '#1565C0', glyphs: ['١', '٢', '٣'] },
};
