import type { Sharp } from 'sharp';

const PLACEHOLDER_SIDE_PIXELS = 48;

/** Returns the data URL of the thumbnail that the app shows while a textbook page loads. */
export async function createPlaceholder(image: Sharp): Promise<string> {
  const thumbnail = await image
    .resize(PLACEHOLDER_SIDE_PIXELS, PLACEHOLDER_SIDE_PIXELS, { fit: 'inside' })
    .webp()
    .toBuffer();
  return `data:image/webp;base64,${thumbnail.toString('base64')}`;
}
