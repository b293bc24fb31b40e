import { z } from 'zod';
import { languageSchema } from '../api/fields';
import { contentTextSchema, mediaUrlSchema } from './values';

const pointSchema = z.tuple([z.number(), z.number()]);
const positionShape = { x: z.number(), y: z.number() };
const stageSchema = z.int().min(0).max(50).optional();

/** An illustration or a map. Coordinates are those of its layers' `viewBox`. */
const diagramSchema = z.object({
  title: contentTextSchema,
  width: z.number().positive(),
  height: z.number().positive(),
  layers: z.array(z.object({ image: mediaUrlSchema, stage: stageSchema })),
  labels: z.array(
    z.object({
      ...positionShape,
      text: contentTextSchema,
      size: z.number().positive(),
      color: z.string().optional(),
      anchor: z.enum(['left', 'center', 'right']).optional(),
      regionId: z.string().optional(),
      /** A line from the label to its region. */
      leader: z.array(pointSchema).length(2).optional(),
      stage: stageSchema,
    }),
  ),
  regions: z.array(
    z.object({
      ...positionShape,
      id: z.string(),
      hasDot: z.boolean().optional(),
      label: contentTextSchema,
      polygons: z.array(z.array(pointSchema).min(3)).min(1),
    }),
  ),
});
export type Diagram = z.infer<typeof diagramSchema>;

/**
 * `@sunbula/core/pictures` parses and draws `source`. This schema does not, so that the drawing code
 * stays out of the app's first chunk.
 */
export const pictureSchema = z.object({
  source: contentTextSchema.pipe(z.string().max(2000)),
  /** Sets the direction and the digits. The default is Arabic. */
  language: languageSchema.optional(),
  /** The file and the spoken name of each emoji in `source`. Without an entry, the device's font draws it. */
  emoji: z.record(z.string(), z.object({ image: mediaUrlSchema, name: contentTextSchema })).optional(),
  /** One entry per `svg`, `file` or `map` in `source`, in order. */
  diagrams: z.array(diagramSchema).optional(),
});
export type Picture = z.infer<typeof pictureSchema>;
