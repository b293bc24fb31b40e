import type { Finding } from '../finding';
import type { LessonFile } from '../lesson-file/lesson-schema';

export type LessonFinding = Omit<Finding, 'location'>;

/**
 * Adds the file's path to `findings`, whose `stepNumber` counts through the sequence and then the bank.
 * Of a template's variants, only the first with a finding in a field is reported.
 */
export function locateFindings({ path, steps, bank }: LessonFile, findings: LessonFinding[]): Finding[] {
  const firstStepNumbers = new Map<string, number | undefined>();
  return findings.flatMap((finding) => {
    const question = bank[(finding.stepNumber ?? 0) - steps.length - 1];
    if (!question) return { ...finding, location: path };
    const { entryNumber, variant } = question;
    const key = `${entryNumber} ${finding.field}`;
    if (!firstStepNumbers.has(key)) firstStepNumbers.set(key, finding.stepNumber);
    if (firstStepNumbers.get(key) !== finding.stepNumber) return [];
    return {
      ...finding,
      location: path,
      bankEntry: variant ? `${entryNumber} (${variant.values})` : `${entryNumber}`,
    };
  });
}
