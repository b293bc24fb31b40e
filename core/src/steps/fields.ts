import { z } from 'zod';
import { pictureSchema } from './picture';
import { mediaUrlSchema } from './values';

export * from './values';

const fractionSchema = z.number().min(0).max(1);
const ROUNDING_TOLERANCE = 1e-6;

const textbookRegionSchema = z
  .object({ x: fractionSchema, y: fractionSchema, width: fractionSchema.gt(0), height: fractionSchema.gt(0) })
  .refine(
    ({ x, y, width, height }) => Math.max(x + width, y + height) <= 1 + ROUNDING_TOLERANCE,
    'x + width and y + height must be at most 1',
  );
export type TextbookRegion = z.infer<typeof textbookRegionSchema>;

const textbookLinkSchema = z.object({
  pageImage: mediaUrlSchema.optional(),
  region: textbookRegionSchema.optional(),
  /** The URL of the image that `region` was measured on. An import sets it when it replaces that image. */
  regionSource: z.string().optional(),
});
export type TextbookLink = z.infer<typeof textbookLinkSchema>;

/** A drawn picture, or the URL of an image file. */
export const pictureShape = { picture: pictureSchema.optional(), image: mediaUrlSchema.optional() };

/** One clip per verse of the quotation that a text of the step cites as `citation`. */
const recitationSchema = z.object({
  citation: z.string(),
  verses: z.array(z.object({ audio: mediaUrlSchema })),
});

/** Keys that the payload of any step kind may carry. */
export const commonPayloadShape = {
  ...pictureShape,
  textbook: textbookLinkSchema.optional(),
  recitations: z.array(recitationSchema).optional(),
};
