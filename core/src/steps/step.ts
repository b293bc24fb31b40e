import { z } from 'zod';
import { languageSchema, uuidSchema } from '../api/fields';
import { questionSchema } from '../questions/registry';
import { commonPayloadShape, contentTextSchema, mediaUrlSchema } from './fields';
import { listeningPayloadSchema } from './listening';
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

export const stepSchema = z.discriminatedUnion('kind', [
  createStepSchema(
    'narration',
    z.object({ ...commonPayloadShape, transcript: contentTextSchema, caption: contentTextSchema.optional() }),
  ),
  createStepSchema('video', z.object({ ...commonPayloadShape, transcript: contentTextSchema.optional() })),
  createStepSchema('listening', listeningPayloadSchema),
  createStepSchema('question', questionSchema),
  createStepSchema('simulation', simulationPayloadSchema),
  createStepSchema('homeTask', z.object({ ...commonPayloadShape, instruction: contentTextSchema })),
]);
export type Step = z.infer<typeof stepSchema>;
export type StepKind = Step['kind'];
export type StepOf<Kind extends StepKind> = Extract<Step, { kind: Kind }>;
