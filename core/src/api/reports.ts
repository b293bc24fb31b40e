import { z } from 'zod';
import { answerSubmissionSchema } from './attempts';
import { queuedRequestShape, timestampSchema, uuidSchema } from './fields';

export const REPORT_REASONS = ['answer', 'text', 'audio', 'picture', 'textbook'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const stepReportRequestSchema = answerSubmissionSchema.pick({ stepId: true, revision: true }).extend({
  ...queuedRequestShape,
  childId: uuidSchema,
  /** What is wrong with the step. */
  reason: z.enum(REPORT_REASONS),
  isFromParent: z.boolean().optional(),
  /** Defaults to now. */
  reportedAt: timestampSchema.optional(),
});
export type StepReportRequest = z.infer<typeof stepReportRequestSchema>;
