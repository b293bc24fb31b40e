import { z } from 'zod';

type Schema = z.core.$ZodType;

interface UnknownKey {
  path: string[];
  knownKeys: string[];
}

/** Resolves wrappers and unions to the schemas that may describe `value`. */
function listAlternatives(schema: Schema, value: object): Schema[] {
  if (schema instanceof z.ZodPipe)
    return listAlternatives(schema.in instanceof z.ZodTransform ? schema.out : schema.in, value);
  if (schema instanceof z.ZodUnion) {
    const options = schema.options.flatMap((option) => listAlternatives(option, value));
    if (!(schema instanceof z.ZodDiscriminatedUnion)) return options;
    const key = schema.def.discriminator;
    return options.filter(
      (option) =>
        option instanceof z.ZodObject && option.shape[key].safeParse(Reflect.get(value, key)).success,
    );
  }
  const isWrapper = 'unwrap' in schema && !(schema instanceof z.ZodArray);
  return isWrapper ? listAlternatives((schema as z.ZodOptional).unwrap(), value) : [schema];
}

function getMemberSchema(schema: Schema, key: string): Schema | undefined {
  if (schema instanceof z.ZodObject) return Object.hasOwn(schema.shape, key) ? schema.shape[key] : undefined;
  if (schema instanceof z.ZodArray) return schema.element;
  if (schema instanceof z.ZodTuple) return schema.def.items[Number(key)];
  return schema instanceof z.ZodRecord ? schema.valueType : undefined;
}

function findUnknownKeys(schemas: Schema[], value: unknown, path: string[]): UnknownKey[] {
  if (typeof value !== 'object' || value === null) return [];
  const alternatives = schemas.flatMap((schema) => listAlternatives(schema, value));
  const knownKeys = alternatives.flatMap((schema) =>
    schema instanceof z.ZodObject ? Object.keys(schema.shape) : [],
  );
  return Object.entries(value).flatMap(([key, member]) => {
    const memberSchemas = alternatives.flatMap((schema) => getMemberSchema(schema, key) ?? []);
    if (memberSchemas.length > 0) return findUnknownKeys(memberSchemas, member, [...path, key]);
    return knownKeys.length > 0 && !Array.isArray(value)
      ? { path: [...path, key], knownKeys: [...new Set(knownKeys)] }
      : [];
  });
}

/** Lists the keys, at any depth, that parsing would drop. `value` need not be valid. */
export function listUnknownKeys(schema: Schema, value: unknown): UnknownKey[] {
  return findUnknownKeys([schema], value, []);
}
