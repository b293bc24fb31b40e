import { z } from 'zod';

export const contentTextSchema = z.string().trim().min(1);

export const mediaUrlSchema = z
  .string()
  .trim()
  .regex(/^(\/(?!\/)|https?:\/\/)/, 'must be a path such as /media/a.mp3, or an http(s) URL');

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

/** Keys that the payload of any step kind may carry. */
export const commonPayloadShape = {
  image: mediaUrlSchema.optional(),
  textbook: textbookLinkSchema.optional(),
};
