/** Invalid and boundary values for a field, chosen from its JSON Schema. */
import fc from 'fast-check';

export const NUL_TEXT = 'a\0b';
export const LONE_SURROGATE_TEXT = 'a\ud83cb';
/** A placeholder that `applyMutation` replaces with the caller's user id. */
export const CALLER_ID = Symbol('callerId');

const WRONG_TYPE_VALUES = [undefined, null, true, false, 0, '', 'a', [], ['a', 'b'], [[]], {}];

const EDGE_STRINGS = [
  ...[' ', '\n', 'a\r\nb', '\u0001', '\u0301', '\u200b', '\u202eab', '\uffff', 'İß', '🎾'],
  ...["'", '"', '\\', '\\u0000', '%', '{}', '{max}', '$1', '$&', '<b>', '=1+1', '..', 'a/b?c#d'],
  ...['null', 'NaN', '__proto__', 'constructor', 'a.b.c', 'tamis://', 'tamis://é \n"<', 'test:'],
  ...[30, 100, 200, 512, 1000, 2000].flatMap((length) => ['x'.repeat(length), '🎾'.repeat(length)]),
];
const EDGE_MAGNITUDES = [0, 1, 0.5, 5e-324, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e308];
const EDGE_NUMBERS = [...EDGE_MAGNITUDES, ...EDGE_MAGNITUDES.map((value) => -value), Infinity];

const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const EXTREME_INSTANTS = ['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999999999-23:59'];
const EDGE_INSTANTS = [
  '0000-02-29T12:00:00Z',
  '0001-01-01T00:00:00Z',
  '1969-12-31T23:59:59Z',
  '2027-02-30T10:00:00Z',
  '2027-06-30T23:59:60Z',
  '2027-03-28T02:30:00',
  '+275760-09-13T00:00:00Z',
];

export const arbitraryString = fc.oneof(
  fc.constantFrom(...EDGE_STRINGS),
  fc.string({ unit: 'binary' }),
);

/** By kind of field: the `examples` of every run, and an arbitrary of values of the same type. */
const VALUES_BY_KIND = {
  uuid: {
    examples: [CALLER_ID, NIL_UUID],
    createArbitrary: () => fc.oneof(fc.uuid(), fc.constant(NUL_TEXT), arbitraryString),
  },
  'date-time': {
    examples: EXTREME_INSTANTS,
    createArbitrary: () => fc.constantFrom(...EDGE_INSTANTS),
  },
  enum: {
    examples: [],
    createArbitrary: (schema) => fc.constantFrom(...schema.enum, 'constructor', NUL_TEXT),
  },
  string: { examples: [NUL_TEXT, LONE_SURROGATE_TEXT], createArbitrary: () => arbitraryString },
  number: {
    examples: [2 ** 31 - 1, 2 ** 53 - 1, 5e-324],
    createArbitrary: ({ minimum = 0, maximum = 90 }) =>
      fc.oneof(
        fc.constantFrom(minimum - 1, minimum, maximum, maximum + 1),
        fc.constantFrom(...EDGE_NUMBERS),
        fc.double(),
        fc.integer(),
      ),
  },
  other: {
    examples: [],
    createArbitrary: () => fc.oneof(fc.boolean(), fc.jsonValue({ maxDepth: 2 })),
  },
};

function getKind(schema) {
  const types = [schema.type].flat();
  if (schema.format in VALUES_BY_KIND) return schema.format;
  if (schema.enum) return 'enum';
  if (types.includes('number') || types.includes('integer')) return 'number';
  return types.includes('string') ? 'string' : 'other';
}

export function listExampleValues(schema) {
  return VALUES_BY_KIND[getKind(schema)].examples;
}

/** Two thirds of the values have the field's own type, so that many pass validation. */
export function createValueArbitrary(schema) {
  return fc.oneof(
    { weight: 2, arbitrary: VALUES_BY_KIND[getKind(schema)].createArbitrary(schema) },
    { weight: 1, arbitrary: fc.constantFrom(...WRONG_TYPE_VALUES) },
  );
}
