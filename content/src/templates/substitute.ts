import { evaluateExpression, type Scope } from './expression';
import { formatValue } from './values';

const PLACEHOLDER_PATTERN = /\$(?:\{([^}]*)\}|([A-Za-z][A-Za-z\d]*))/g;

function replacePlaceholders(text: string, scope: Scope): string {
  return text.replace(PLACEHOLDER_PATTERN, (_match, expression?: string, name?: string) =>
    formatValue(evaluateExpression(`${expression ?? name}`, scope), scope.language),
  );
}

/** Text that is one placeholder with a list value becomes a list. */
function substituteText(text: string, scope: Scope): string | string[] {
  const [match] = text.matchAll(PLACEHOLDER_PATTERN);
  if (!match) return text;
  const value = match[0] === text.trim() && evaluateExpression(`${match[1] ?? match[2]}`, scope);
  if (Array.isArray(value)) return value.map((element) => formatValue(element, scope.language));
  // The second pass fills the placeholders of table cells.
  return replacePlaceholders(replacePlaceholders(text, scope), scope);
}

/** Fills the placeholders of a YAML value. A key or list entry whose text becomes empty is removed. */
export function substitutePlaceholders(value: unknown, scope: Scope): unknown {
  if (typeof value === 'string') return substituteText(value, scope);
  if (Array.isArray(value)) {
    return value
      .flatMap((entry) =>
        typeof entry === 'string' ? substituteText(entry, scope) : [substitutePlaceholders(entry, scope)],
      )
      .filter((entry) => entry !== '');
  }
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value).map(([key, child]) => [key, substitutePlaceholders(child, scope)]);
  return Object.fromEntries(entries.filter(([, child]) => child !== ''));
}
