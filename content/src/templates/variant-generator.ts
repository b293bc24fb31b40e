import { createSeededRandom, toWesternDigits, type Language } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import { isQuestion, sourceStepSchema } from '../lesson-file/step-schema';
import { getPictureKey } from '../pictures/picture-key';
import { getQuestionKind, type SourceQuestion } from '../questions/registry';
import { drawValues, type Draw } from './draw-values';
import { substitutePlaceholders } from './substitute';
import type { Template, TemplateUse } from './template-schema';

export interface VariantOrigin {
  templateName: string;
  isWordProblem: boolean;
  /** The drawn values, such as `a=23, b=5`. The step's id is derived from this text. */
  values: string;
}

export type Variant = SourceQuestion & { variant: VariantOrigin };

const DEFAULT_VARIANT_COUNT = 14;
const MAX_DRAW_COUNT = 2000;

function formatDrawnValues({ drawnValues }: Draw): string {
  const assignments = [...drawnValues].map(([name, value]) => `${name}=${value}`);
  return toWesternDigits(assignments.sort().join(', '));
}

function parseVariant({ name, isWordProblem }: Template, fields: unknown, draw: Draw): Variant {
  try {
    const { data, error } = sourceStepSchema.safeParse(substitutePlaceholders(fields, draw.scope));
    if (error)
      throw new CommandError(
        error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; '),
      );
    if (!isQuestion(data)) throw new CommandError(`a template must be a question, got ${data.kind}`);
    return { ...data, variant: { templateName: name, isWordProblem, values: formatDrawnValues(draw) } };
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    throw new CommandError(`${error.message} (with ${formatDrawnValues(draw)})`);
  }
}

/** Two variants with the same key look alike to the pupil. */
function getAppearanceKey(question: SourceQuestion): string {
  const { text, caption, image } = question;
  return JSON.stringify([
    text,
    caption,
    getPictureKey(image),
    getQuestionKind(question).getIdentity(question),
  ]);
}

/** Generates the distinct variants of `template`. The same `seed` and calls give the same variants. */
export function createVariantGenerator(template: Template, seed: string, language: Language) {
  const random = createSeededRandom(`${seed}/${template.name}`);
  /** The rows in the order of their next use. A template without a table has one empty row. */
  let rowIndices = Array.from({ length: template.rows.length || 1 }, (_, index) => index);
  const usedKeys = new Set<string>();
  let generatedCount = 0;
  let rejectionReason = '';

  function drawVariant(rowIndex: number, use?: TemplateUse): Variant | undefined {
    rowIndices = rowIndices.filter((index) => index !== rowIndex);
    rejectionReason = 'no values satisfy "where"';
    for (let drawCount = 0; drawCount < MAX_DRAW_COUNT; drawCount++) {
      const draw = drawValues(template, { language, random, rowIndex, fixedValues: use?.fixedValues });
      if (!draw) continue;
      const question = parseVariant(template, { ...template.fields, ...use?.fields }, draw);
      const keys = [question.variant.values, getAppearanceKey(question)];
      if (getQuestionKind(question).isAmbiguous?.(question)) {
        rejectionReason = `with ${question.variant.values}, two cards are equal or a mistake equals the answer`;
      } else if (keys.some((key) => usedKeys.has(key))) {
        rejectionReason = 'the remaining values repeat a question';
      } else {
        for (const key of keys) usedKeys.add(key);
        rowIndices.push(rowIndex);
        generatedCount++;
        return question;
      }
    }
    return undefined;
  }

  return {
    generateSequenceVariant(use: TemplateUse): Variant {
      const unknownName = Object.keys(use.fixedValues).find((name) => !(name in template.variables));
      if (unknownName)
        throw new CommandError(`"with" sets "${unknownName}", which is not in the template's vars`);
      if (use.rowNumber && use.rowNumber > template.rows.length)
        throw new CommandError(`refers to row ${use.rowNumber} of a table with ${template.rows.length}`);
      for (const rowIndex of use.rowNumber ? [use.rowNumber - 1] : rowIndices) {
        const question = drawVariant(rowIndex, use);
        if (question) return question;
      }
      throw new CommandError(`the template has no such variant: ${rejectionReason}`);
    },

    /** Returns the variants that, with those of the sequence, make up the template's count. */
    generateBankVariants(): Variant[] {
      const hasVariables = Object.keys(template.variables).length > 0;
      const expectedCount =
        template.variantCount ?? (hasVariables ? DEFAULT_VARIANT_COUNT : template.rows.length);
      const questions: Variant[] = [];
      while (generatedCount < expectedCount) {
        if (rowIndices[0] === undefined)
          throw new CommandError(`gives ${generatedCount} of ${expectedCount} variants: ${rejectionReason}`);
        const question = drawVariant(rowIndices[0]);
        if (question) questions.push(question);
      }
      if (generatedCount === 0) throw new CommandError('needs vars or a table');
      return questions;
    },
  };
}
