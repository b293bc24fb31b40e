import { z } from 'zod';
import { languageSchema, uuidSchema } from '../api/fields';
import { questionSchema } from '../questions/registry';
import { commonPayloadShape, contentTextSchema, mediaUrlSchema } from './fields';
import { listeningPayloadSchema } from './listening';
import { narrationPayloadSchema } from './narration';
import { simulationPayloadSchema } from './simulation';

function createStepSchema<Kind extends string, Payload extends z.ZodType>(kind: Kind, payload: Payload) {
  return z.object({
    id: uuidSchema,
    lessonId: uuidSchema,
    order: z.int(),
    kind: z.literal(kind),
    narrationAudio: mediaUrlSchema.nullable(),
    mediaUrl: mediaUrlSchema.nullable(),
    language: languageSchema.nullable(),
    skillId: uuidSchema.nullable(),
    payload,
  });
}

export const questionStepSchema = createStepSchema('question', questionSchema).extend({
  isBankQuestion: z.boolean().optional(),
  /** Shared by the variants of one question within a lesson. */
  templateKey: z.string().nullish(),
  /** The number of times that `payload` has been edited. */
  revision: z.int().optional(),
});

export const stepSchema = z.discriminatedUnion('kind', [
  createStepSchema('narration', narrationPayloadSchema),
  createStepSchema('video', z.object({ ...commonPayloadShape, transcript: contentTextSchema.optional() })),
  createStepSchema('listening', listeningPayloadSchema),
  questionStepSchema,
  createStepSchema('simulation', simulationPayloadSchema),
  createStepSchema('homeTask', z.object({ ...commonPayloadShape, instruction: contentTextSchema })),
]);
export type Step = z.infer<typeof stepSchema>;
export type StepKind = Step['kind'];
export type StepOf<Kind extends StepKind> = Extract<Step, { kind: Kind }>;
