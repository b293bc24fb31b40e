import { shuffleItems, type Language, type RandomSource } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import { evaluateExpression, type Scope } from './expression';
import type { Template } from './template-schema';
import { toBoolean, toNumber, type Value } from './values';

export interface DrawOptions {
  language: Language;
  random: RandomSource;
  rowIndex: number;
  fixedValues?: Partial<Record<string, string>>;
}

export interface Draw {
  scope: Scope;
  /** The values that were drawn, not derived. A table cell is added when an expression reads it. */
  drawnValues: Map<string, Value>;
}

const RANGE_PATTERN = /^([^'"]+?)\.\.([^'"]+?)(?: by (.+))?$/;

/** Returns undefined if the range is empty, as one that depends on earlier variables can be. */
function drawFromRange(
  bounds: (string | undefined)[],
  scope: Scope,
  random: RandomSource,
): Value | undefined {
  const evaluateBound = (index: number) => toNumber(evaluateExpression(bounds[index] ?? '1', scope));
  const [min, max, interval] = [evaluateBound(0), evaluateBound(1), evaluateBound(2)];
  if (interval.lte(0)) throw new CommandError(`the interval of a range must be positive, got ${interval}`);
  const valueCount = max.sub(min).div(interval).floor().valueOf() + 1;
  return valueCount < 1 ? undefined : min.add(interval.mul(Math.floor(random() * valueCount)));
}

/** Draws the variables in order. Returns undefined if they do not satisfy the template's condition. */
export function drawValues(template: Template, options: DrawOptions): Draw | undefined {
  const { language, random, rowIndex, fixedValues } = options;
  const drawnValues = new Map<string, Value>();
  const derivedValues = new Map<string, Value>();
  const rows = [template.rows[rowIndex], ...shuffleItems(template.rows.toSpliced(rowIndex, 1), random)];

  /** `word` is a column of the variant's row; `word2`, `word3` and so on are that column of other rows. */
  function readCell(name: string): string | undefined {
    const [, column = '', rowNumber] = /^(\D+)(\d*)$/.exec(name) ?? [];
    const cell = rows[Number(rowNumber || 1) - 1]?.get(column);
    if (cell !== undefined) drawnValues.set(name, cell);
    return cell;
  }
  const scope: Scope = {
    language,
    findVariable: (name) => derivedValues.get(name) ?? drawnValues.get(name) ?? readCell(name),
  };

  for (const [name, definition] of Object.entries(template.variables)) {
    const range = typeof definition === 'string' ? RANGE_PATTERN.exec(definition) : null;
    let value: Value | undefined = fixedValues?.[name];
    if (Array.isArray(definition)) value ??= definition[Math.floor(random() * definition.length)];
    else if (range) value = value ? toNumber(value) : drawFromRange(range.slice(1), scope, random);
    else if (value)
      throw new CommandError(`"with" cannot set "${name}", which is derived from "${definition}"`);
    else {
      derivedValues.set(name, evaluateExpression(definition, scope));
      continue;
    }
    if (value === undefined) return undefined;
    drawnValues.set(name, value);
  }
  const isSatisfied = !template.condition || toBoolean(evaluateExpression(template.condition, scope));
  return isSatisfied ? { scope, drawnValues } : undefined;
}
