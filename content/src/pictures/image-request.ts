import type { Language } from '@sunbula/core';
import { computeHash } from '../audio/clip-manifest';
import type { Picture } from './parse-picture';

/** Increment after a change to the drawing code, so that every image gets a new URL. */
export const DRAWING_VERSION = 1;

/** `wide` spans a step's panel; `compact` fits an option, a card or a list row. */
export type PictureLayout = 'wide' | 'compact';

export interface ImageRequest {
  picture: Picture;
  layout: PictureLayout;
  /** Sets the direction and the digits. */
  language: Language;
}

export function getImageFileName({ picture, layout, language }: ImageRequest): string {
  const isLanguageNeutral =
    picture.type === 'svg' || (picture.type === 'emoji' && picture.groups.flat().length === 1);
  return `${computeHash(JSON.stringify([DRAWING_VERSION, picture, layout, isLanguageNeutral || language]))}.webp`;
}
