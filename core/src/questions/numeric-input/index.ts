import { z } from 'zod';
import { storableTextSchema } from '../../api/fields';
import {
  areNumbersEqual,
  isInLowestTerms,
  MAX_NUMBER_LENGTH,
  parseNumber,
  type ParsedNumber,
} from '../../numbers/parse-number';
import { acceptJsonNumber, contentTextSchema } from '../../steps/fields';
import { feedbackShape, questionShape, type GradeResult, type RequiredFormat } from '../common';

const numberTextSchema = acceptJsonNumber(z.string()).refine(
  (text) => typeof parseNumber(text) !== 'string',
  'must be an unambiguous number such as "12", "3.5" or "1/2"',
);

/** Reports whether some input in `format` equals `value`; 1/3 has no integer or finite decimal form. */
function canBeWrittenAs(value: string, format: RequiredFormat): boolean {
  const number = parseNumber(value);
  if (typeof number === 'string' || format === 'reducedFraction') return true;
  const scale = format === 'decimal' ? BigInt(`1${'0'.repeat(MAX_NUMBER_LENGTH)}`) : 1n;
  return (number.numerator * scale) % number.denominator === 0n;
}

export const numericInputSchema = z
  .object({
    ...questionShape,
    type: z.literal('numericInput'),
    correctValue: numberTextSchema,
    requiredFormat: z.enum(['integer', 'decimal', 'reducedFraction']).optional(),
    commonErrors: z
      .array(z.object({ ...feedbackShape, value: numberTextSchema, feedback: contentTextSchema }))
      .optional(),
  })
  .refine(
    ({ correctValue, requiredFormat }) => !requiredFormat || canBeWrittenAs(correctValue, requiredFormat),
    {
      path: ['requiredFormat'],
      message: 'correctValue cannot be written in this format',
    },
  );
export type NumericInputQuestion = z.infer<typeof numericInputSchema>;

export const numericInputAnswerSchema = z.object({ value: storableTextSchema.max(4 * MAX_NUMBER_LENGTH) });
export type NumericInputAnswer = z.infer<typeof numericInputAnswerSchema>;

function hasFormat(number: ParsedNumber, format: RequiredFormat): boolean {
  if (number.notation === 'integer') return true;
  if (format !== 'reducedFraction') return number.notation === format;
  return number.notation === 'fraction' && isInLowestTerms(number);
}

export function gradeNumericInput(question: NumericInputQuestion, answer: NumericInputAnswer): GradeResult {
  const actual = parseNumber(answer.value);
  if (typeof actual === 'string') return { status: 'invalid', reason: actual };
  const equalsActual = (value: string) => {
    const expected = parseNumber(value);
    return typeof expected !== 'string' && areNumbersEqual(actual, expected);
  };

  if (!equalsActual(question.correctValue)) {
    const commonError = question.commonErrors?.find(({ value }) => equalsActual(value));
    const { feedback, feedbackAudio } = commonError ?? {};
    return { status: 'incorrect', incorrectItemIds: [], feedback, feedbackAudio };
  }
  const { requiredFormat } = question;
  if (requiredFormat && !hasFormat(actual, requiredFormat))
    return { status: 'invalid', reason: requiredFormat };
  return { status: 'correct' };
}

export type SymbolKey = 'minus' | 'separator';

interface NumberEntry {
  /** One field, or stacked boxes without or with a whole part. */
  layout: 'line' | 'fraction' | 'mixedNumber';
  symbolKeys: SymbolKey[];
}

/** Returns the boxes, and the keys beside the digits, that the expected answer and its common errors need. */
export function getNumberEntry({
  correctValue,
  commonErrors = [],
  requiredFormat,
}: NumericInputQuestion): NumberEntry {
  const numbers = [correctValue, ...commonErrors.map(({ value }) => value)]
    .map(parseNumber)
    .filter((number) => typeof number !== 'string');
  const symbolKeys: SymbolKey[] = numbers.some(({ numerator }) => numerator < 0n) ? ['minus'] : [];
  const format =
    requiredFormat ?? numbers.find(({ notation }) => notation !== 'integer')?.notation ?? 'integer';
  if (format === 'integer') return { layout: 'line', symbolKeys };
  if (format === 'decimal') return { layout: 'line', symbolKeys: [...symbolKeys, 'separator'] };
  const hasWholePart = numbers.some(
    ({ notation, numerator, denominator }, index) =>
      notation === 'integer' || (index === 0 && numerator > denominator),
  );
  return { layout: hasWholePart ? 'mixedNumber' : 'fraction', symbolKeys };
}
