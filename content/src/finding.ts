/** A defect in a lesson file or a database row. */
export interface Finding {
  /** A file path, or a table and row id. */
  location: string;
  /** Counts from 1. */
  stepNumber?: number;
  stepId?: string;
  field?: string;
  message: string;
}

export type FieldFinding = Pick<Finding, 'field' | 'message'>;

export function formatFinding({ location, stepNumber, stepId, field, message }: Finding): string {
  const step = stepNumber && `step ${stepNumber}${stepId ? ` (steps ${stepId})` : ''}`;
  return [location, step, field, message].filter(Boolean).join(': ');
}

/** An error that the user can fix; commands print its message without a stack trace. */
export class ContentError extends Error {}
