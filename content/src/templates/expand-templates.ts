import type { Language } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import type { SourceStep } from '../lesson-file/step-schema';
import type { SourceQuestion } from '../questions/registry';
import type { Template, TemplateUse } from './template-schema';
import { createVariantGenerator, type VariantOrigin } from './variant-generator';

export type SequenceStep = SourceStep & { variant?: VariantOrigin };
/** `entryNumber` is the position, from 1, of the question or its template in the file's `bank`. */
export type BankQuestion = SourceQuestion & { variant?: VariantOrigin; entryNumber: number };

export interface PathIssue {
  path: PropertyKey[];
  message: string;
}

interface LessonEntries {
  steps: (SourceStep | TemplateUse)[];
  bank: (SourceQuestion | Template)[];
}

/** Replaces each template of the bank by its variants, and each `ask` of the sequence by one variant. */
export function expandTemplates(entries: LessonEntries, seed: string, language: Language) {
  const issues: PathIssue[] = [];
  function recordIssue<Result>(path: PropertyKey[], generate: () => Result[]): Result[] {
    try {
      return generate();
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      issues.push({ path, message: error.message });
      return [];
    }
  }

  const generators = entries.bank.flatMap((entry) =>
    'kind' in entry ? [] : { name: entry.name, ...createVariantGenerator(entry, seed, language) },
  );
  function getGenerator(templateName: string) {
    const [generator, ...duplicates] = generators.filter(({ name }) => name === templateName);
    if (generator && duplicates.length === 0) return generator;
    throw new CommandError(`the bank must have exactly one template named "${templateName}"`);
  }

  const steps = entries.steps.flatMap((entry, index): SequenceStep[] =>
    'kind' in entry
      ? [entry]
      : recordIssue(['steps', index, 'ask'], () => [
          getGenerator(entry.templateName).generateSequenceVariant(entry),
        ]),
  );
  const bank = entries.bank.flatMap((entry, index): BankQuestion[] => {
    const questions =
      'kind' in entry
        ? [entry]
        : recordIssue(['bank', index, 'template'], () => getGenerator(entry.name).generateBankVariants());
    return questions.map((question) => ({ ...question, entryNumber: index + 1 }));
  });
  return { steps, bank, issues };
}
