import type { Picture } from '@sunbula/core';
import { drawPicture, PictureError, type Drawing, type PictureLayout } from '@sunbula/core/pictures';
import { useMemo } from 'react';

/** Returns undefined for a source that this version cannot draw: an editor's mistake, or a newer option. */
export function useDrawing(picture: Picture | null | undefined, layout?: PictureLayout): Drawing | undefined {
  return useMemo(() => {
    try {
      return picture ? drawPicture(picture, layout) : undefined;
    } catch (error) {
      if (error instanceof PictureError) return undefined;
      throw error;
    }
  }, [picture, layout]);
}
