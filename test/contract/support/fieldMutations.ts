/** A mutation, `{path, value}`, replaces one field of a valid input. Fields come from zod schemas. */
import { contract } from '@tamis/shared/api';
import fc from 'fast-check';
import { z } from 'zod';
import { CALLER_ID, createValueArbitrary, listExampleValues } from './fieldValues';
import { getFuzzOptions } from './fuzzOptions';

/** Returns `{path, schema}` for `schema` and all its descendants. An array contributes index 0. */
function flattenJsonSchema(schema, path) {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return variants.flatMap((variant) => flattenJsonSchema(variant, path));

  const recordKeys = schema.propertyNames?.enum ?? [];
  const children = [
    ...Object.entries(schema.properties ?? {}),
    ...recordKeys.map((key) => [key, schema.additionalProperties]),
    ...(schema.items ? [[0, schema.items]] : []),
  ];
  const descendants = children.flatMap(([key, child]) => flattenJsonSchema(child, [...path, key]));
  return [{ path, schema }, ...descendants];
}

export function listFields(zodSchema, rootPath = []) {
  const jsonSchema = z.toJSONSchema(zodSchema, { io: 'input', unrepresentable: 'any' });
  return flattenJsonSchema(jsonSchema, rootPath);
}

/** A body can be replaced as a whole. `params` and `query` can only be mutated field by field. */
export function listRouteFields(route) {
  const { params, query, body } = contract[route];
  return [
    ...(params ? listFields(params, ['params']).slice(1) : []),
    ...(query ? listFields(query, ['query']).slice(1) : []),
    ...(body ? listFields(body, ['body']) : []),
  ];
}

/** Returns a copy of `input` with the mutation applied. */
export function applyMutation(input, { path, value }, callerId) {
  if (path.length === 0) return value === CALLER_ID ? callerId : value;
  const [key, ...remainingPath] = path;
  const copy = Array.isArray(input) ? [...input] : { ...input };
  copy[key] = applyMutation(copy[key], { path: remainingPath, value }, callerId);
  return copy;
}

/** Runs `checkMutation` on each field's examples, then on `runsPerField` random values per field. */
export function assertForMutations(fields, { runsPerField, seedOffset }, checkMutation) {
  const examples = fields.flatMap(({ path, schema }) =>
    listExampleValues(schema).map((value) => ({ path, value })),
  );
  const arbitraries = fields.map(({ path, schema }) =>
    createValueArbitrary(schema).map((value) => ({ path, value })),
  );
  return fc.assert(
    fc.asyncProperty(fc.oneof(...arbitraries), checkMutation),
    getFuzzOptions({ runCount: fields.length * runsPerField, examples, seedOffset }),
  );
}
