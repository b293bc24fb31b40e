import { stripFormatCharacters, toWesternDigits, type Language } from '@sunbula/core';
import { CommandError } from '@sunbula/runtime';
import Fraction from 'fraction.js';
import jsep from 'jsep';
import { GRAMMATICAL_CASES } from './arabic-nouns';
import { TEMPLATE_FUNCTIONS } from './functions';
import { areValuesEqual, toBoolean, toInteger, toList, toNumber, type Value } from './values';

export interface Scope {
  language: Language;
  findVariable(name: string): Value | undefined;
}

const POWER_PRECEDENCE = 11;
const MAX_EXPONENT = 20;
const SYMBOL_ALIASES: Record<string, string> = { '−': '-', '×': '*', '÷': '/', '٫': '.', '،': ',' };

jsep.addBinaryOp('^', POWER_PRECEDENCE, true);

function toDivisor(value: Value): Fraction {
  if (toNumber(value).equals(0)) throw new CommandError('division by zero');
  return toNumber(value);
}

const OPERATORS: Partial<Record<string, (left: Value, right: Value) => Value>> = {
  '+': (left, right) => toNumber(left).add(toNumber(right)),
  '-': (left, right) => toNumber(left).sub(toNumber(right)),
  '*': (left, right) => toNumber(left).mul(toNumber(right)),
  '/': (left, right) => toNumber(left).div(toDivisor(right)),
  '%': (left, right) => toNumber(left).mod(toDivisor(right)),
  '^': (left, right) => toNumber(left).pow(toInteger(right, 0, MAX_EXPONENT)),
  '<': (left, right) => toNumber(left).lt(toNumber(right)),
  '<=': (left, right) => toNumber(left).lte(toNumber(right)),
  '>': (left, right) => toNumber(left).gt(toNumber(right)),
  '>=': (left, right) => toNumber(left).gte(toNumber(right)),
  '==': areValuesEqual,
  '!=': (left, right) => !areValuesEqual(left, right),
};

/** Every variant of a template evaluates the same expressions. */
const syntaxTrees = new Map<string, jsep.Expression>();

function parseExpression(source: string): jsep.Expression {
  const normalizedSource = source.replace(/'[^']*'|"[^"]*"|[^'"]+/g, (part) =>
    /^['"]/.test(part)
      ? part
      : toWesternDigits(stripFormatCharacters(part)).replace(
          /./g,
          (symbol) => SYMBOL_ALIASES[symbol] ?? symbol,
        ),
  );
  try {
    const tree = jsep(normalizedSource);
    syntaxTrees.set(source, tree);
    return tree;
  } catch (cause) {
    throw new CommandError((cause as Error).message);
  }
}

function evaluateCall({ callee, arguments: nodes }: jsep.CallExpression, scope: Scope): Value {
  const name = String(callee.name);
  if (name === 'if') {
    const [condition, consequent, alternate] = nodes;
    if (!condition || !consequent || !alternate) throw new CommandError('if needs 3 arguments');
    return evaluateNode(toBoolean(evaluateNode(condition, scope)) ? consequent : alternate, scope);
  }
  const templateFunction = TEMPLATE_FUNCTIONS.get(name);
  if (!templateFunction) throw new CommandError(`unknown function "${name}"`);
  return templateFunction(
    nodes.map((node) => evaluateNode(node, scope)),
    scope.language,
  );
}

function evaluateBinary({ operator, left, right }: jsep.BinaryExpression, scope: Scope): Value {
  const leftValue = evaluateNode(left, scope);
  if (operator === '&&') return toBoolean(leftValue) && toBoolean(evaluateNode(right, scope));
  if (operator === '||') return toBoolean(leftValue) || toBoolean(evaluateNode(right, scope));
  const applyOperator = OPERATORS[operator];
  if (!applyOperator) throw new CommandError(`unknown operator "${operator}"`);
  return applyOperator(leftValue, evaluateNode(right, scope));
}

function evaluateNode(expression: jsep.Expression, scope: Scope): Value {
  const node = expression as jsep.CoreExpression;
  switch (node.type) {
    case 'Literal':
      return typeof node.value === 'string' ? node.value : toNumber(node.raw);
    case 'Identifier': {
      const value = scope.findVariable(node.name) ?? GRAMMATICAL_CASES.find((name) => name === node.name);
      if (value === undefined) throw new CommandError(`unknown variable "${node.name}"`);
      return value;
    }
    case 'UnaryExpression': {
      const operand = evaluateNode(node.argument, scope);
      if (node.operator === '!') return !toBoolean(operand);
      if (node.operator === '-') return toNumber(operand).neg();
      throw new CommandError(`unknown operator "${node.operator}"`);
    }
    case 'BinaryExpression':
      return evaluateBinary(node, scope);
    case 'CallExpression':
      return evaluateCall(node, scope);
    case 'ArrayExpression':
      return node.elements.flatMap((element) => (element ? [evaluateNode(element, scope)] : []));
    case 'MemberExpression': {
      const list = toList(evaluateNode(node.object, scope));
      return list[toInteger(evaluateNode(node.property, scope), 1, list.length) - 1] ?? '';
    }
    default:
      throw new CommandError('expected one expression of numbers, variables, operators and functions');
  }
}

export function evaluateExpression(source: string, scope: Scope): Value {
  try {
    return evaluateNode(syntaxTrees.get(source) ?? parseExpression(source), scope);
  } catch (error) {
    throw error instanceof CommandError ? new CommandError(`in "${source}": ${error.message}`) : error;
  }
}
