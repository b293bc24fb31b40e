/** A defect in a lesson file or a database row. */
export interface Finding {
  /** A file path, or a table and row id. */
  location: string;
  /** Counts from 1. */
  stepNumber?: number;
  stepId?: string;
  /** The position in a file's `bank`, from 1, with a variant's values. */
  bankEntry?: string;
  field?: string;
  message: string;
}

export type FieldFinding = Pick<Finding, 'field' | 'message'>;

export function formatFinding({ location, stepNumber, stepId, bankEntry, field, message }: Finding): string {
  const step = stepNumber && `step ${stepNumber}${stepId ? ` (steps ${stepId})` : ''}`;
  const bank = bankEntry && `bank ${bankEntry}`;
  return [location, bank ?? step, field, message].filter(Boolean).join(': ');
}
