import { z } from 'zod';
import { pictureSchema } from '../steps/picture';
import { gradeSchema, queuedRequestShape, storableTextSchema, timestampSchema, uuidSchema } from './fields';

export const GAME_IDS = ['letters', 'numbers'] as const;
export type GameId = (typeof GAME_IDS)[number];

export const gameResultSchema = z.object({
  id: uuidSchema,
  childId: uuidSchema,
  gameId: z.enum(GAME_IDS),
  floor: z.int().min(1).max(100),
  stars: z.int().min(0).max(3),
  score: z.int().min(0).max(100_000),
  playedAt: timestampSchema,
});
export type GameResult = z.infer<typeof gameResultSchema>;
export const gameResultRequestSchema = gameResultSchema.extend(queuedRequestShape);

export const challengeSchema = z.object({
  id: uuidSchema,
  grade: gradeSchema,
  subjectId: z.string().nullable(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  status: z.enum(['upcoming', 'active', 'closed']),
});
export type Challenge = z.infer<typeof challengeSchema>;

export const LEADERBOARD_SIZE = 50;
const leaderboardEntrySchema = z.object({
  rank: z.int(),
  nickname: z.string(),
  avatarId: z.string(),
  points: z.int(),
});
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

export const leaderboardSchema = z.object({
  entries: z.array(leaderboardEntrySchema),
  ownEntry: leaderboardEntrySchema.nullable(),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;
export const leaderboardSubscriptionSchema = z.object({ challengeId: uuidSchema, childId: uuidSchema });

export const MAX_NOTE_LENGTH = 300;
/** In order of progress; an entry never moves back. */
export const HOME_TASK_STATES = ['todo', 'done', 'confirmed'] as const;

export const homeTaskRequestSchema = z.object({
  ...queuedRequestShape,
  childId: uuidSchema,
  stepId: uuidSchema,
  state: z.enum(HOME_TASK_STATES),
  note: storableTextSchema.trim().max(MAX_NOTE_LENGTH).optional(),
});
export type HomeTaskRequest = z.infer<typeof homeTaskRequestSchema>;

export const homeTaskEntrySchema = homeTaskRequestSchema
  .pick({ childId: true, stepId: true, state: true })
  .extend({
    id: uuidSchema,
    note: z.string().nullable(),
    instruction: z.string(),
    instructionAudio: z.string().nullable(),
    image: z.string().nullable(),
    picture: pictureSchema.optional(),
    lessonTitle: z.string(),
    subjectId: z.string(),
  });
export type HomeTaskEntry = z.infer<typeof homeTaskEntrySchema>;
