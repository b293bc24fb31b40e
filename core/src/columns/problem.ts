import { z } from 'zod';
import { stripFormatCharacters } from '../text/arabic';
import { toWesternDigits } from '../text/digits';

export const COLUMN_OPERATORS = {
  addition: '+',
  subtraction: '−',
  multiplication: '×',
  division: '÷',
} as const;
export type ColumnOperation = keyof typeof COLUMN_OPERATORS;

const OPERATOR_PATTERNS: [ColumnOperation, RegExp][] = [
  ['addition', /\+/],
  ['subtraction', /[-−–]/],
  ['multiplication', /[×*x]/],
  ['division', /÷/],
];

/** Nine digits and the operator fill a phone's width. */
const MAX_DIGIT_COUNT = 9;
const MAX_SECOND_OPERAND_DIGIT_COUNT = 3;
const MAX_DIVIDEND_DIGIT_COUNT = 6;

export interface Operand {
  /** The written digits, without the decimal separator. */
  digits: string;
  decimalCount: number;
}

export function parseOperand(text = '0'): Operand {
  const [integerPart = '', decimals = ''] = text.split('.');
  return { digits: integerPart + decimals, decimalCount: decimals.length };
}

/** Pads `operands` with trailing zeros to the same number of decimals. */
export function alignOperands(operands: readonly string[]): Operand[] {
  const parsedOperands = operands.map((text) => parseOperand(text));
  const decimalCount = Math.max(...parsedOperands.map((operand) => operand.decimalCount));
  return parsedOperands.map((operand) => ({
    digits: operand.digits + '0'.repeat(decimalCount - operand.decimalCount),
    decimalCount,
  }));
}

const countDigits = (value: number) => String(value).length;

function findOperandError(operation: ColumnOperation, operands: string[]): string | undefined {
  if (operation !== 'addition' && operands.length !== 2) return `${operation} takes exactly 2 operands`;
  const widthError = `the operands and the result must have at most ${MAX_DIGIT_COUNT} digits`;
  if (operation === 'addition' || operation === 'subtraction') {
    const values = alignOperands(operands).map(({ digits }) => Number(digits));
    const [minuend = 0, subtrahend = 0] = values;
    if (operation === 'subtraction' && minuend < subtrahend) return 'the difference must not be negative';
    const maxValue = operation === 'addition' ? values.reduce((sum, value) => sum + value, 0) : minuend;
    return countDigits(maxValue) > MAX_DIGIT_COUNT ? widthError : undefined;
  }

  const [first, second] = [parseOperand(operands[0]), parseOperand(operands[1])];
  const [firstValue, secondValue] = [Number(first.digits), Number(second.digits)];
  if (firstValue === 0 || secondValue === 0) return `the operands of ${operation} must not be 0`;
  if (countDigits(secondValue) > MAX_SECOND_OPERAND_DIGIT_COUNT)
    return `the second operand must have at most ${MAX_SECOND_OPERAND_DIGIT_COUNT} significant digits`;
  if (operation === 'multiplication') {
    const width = Math.max(
      countDigits(firstValue * secondValue),
      first.decimalCount + second.decimalCount + 1,
    );
    return width > MAX_DIGIT_COUNT ? widthError : undefined;
  }
  if (second.decimalCount > 0) return 'the divisor must be an integer; multiply both operands by 10 or 100';
  if (first.digits.length > MAX_DIVIDEND_DIGIT_COUNT)
    return `the dividend must have at most ${MAX_DIVIDEND_DIGIT_COUNT} digits`;
  return first.decimalCount > 0 && firstValue % secondValue !== 0
    ? 'a decimal dividend must leave no remainder; append zeros to it, as in 7.00 ÷ 4'
    : undefined;
}

export const columnProblemSchema = z
  .object({
    operation: z.enum(['addition', 'subtraction', 'multiplication', 'division']),
    operands: z
      .array(z.string().regex(/^(0|[1-9]\d{0,8})(\.\d{1,6})?$/, 'must be a number such as "357" or "3.5"'))
      .min(2)
      .max(4),
  })
  .superRefine(({ operation, operands }, context) => {
    const message = findOperandError(operation, operands);
    if (message) context.addIssue({ code: 'custom', path: ['operands'], message });
  });
export type ColumnProblem = z.infer<typeof columnProblemSchema>;

/** Parses an expression such as `357 + 128` or `٠,٦٤ ÷ ٢`. Returns an error message if it has no column form. */
export function parseColumnProblem(expression: string): ColumnProblem | string {
  const text = toWesternDigits(stripFormatCharacters(expression)).replace(/\s/g, '').replace(/[,٫]/g, '.');
  const [match, otherMatch] = OPERATOR_PATTERNS.filter(([, pattern]) => pattern.test(text));
  if (!match || otherMatch) return `"${expression}" must use exactly one of the operators + - × ÷`;
  const [operation, pattern] = match;
  const { data, error } = columnProblemSchema.safeParse({ operation, operands: text.split(pattern) });
  return data ?? `"${expression}": ${error.issues[0]?.message}`;
}
