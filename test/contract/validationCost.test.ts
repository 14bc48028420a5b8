import { contract } from '@tamis/shared/api';
import { clientFrame } from '@tamis/shared/api/socket';
import { expect, onTestFinished, test, vi } from 'vitest';
import { applyMutation, listFields } from './support/fieldMutations';

const BODY_SCHEMAS = [
  ...Object.entries(contract).flatMap(([route, { body }]) => (body ? [[route, body]] : [])),
  ['socket frame', clientFrame],
];

/** Returns `[label, parseWithValue]` for each body field of the JSON Schema `type`. */
function listFieldParsers(type) {
  return BODY_SCHEMAS.flatMap(([name, bodySchema]) =>
    listFields(bodySchema)
      .filter(({ schema }) => [schema.type].flat().includes(type))
      .map(({ path }) => [
        `${name} ${path.join('.')}`,
        // `type` selects the message variant of a socket frame. The other schemas ignore it.
        (value) => bodySchema.safeParse(applyMutation({ type: 'message' }, { path, value })),
      ]),
  );
}

test.each(listFieldParsers('string'))(
  '%s does not normalize an oversized string',
  (_label, parseWithValue) => {
    const normalize = vi.spyOn(String.prototype, 'normalize');
    onTestFinished(() => normalize.mockRestore());
    parseWithValue('\u0301'.repeat(10_000));
    expect(normalize).not.toHaveBeenCalled();
  },
);

test.each(listFieldParsers('array'))(
  '%s does not validate every item of an oversized array',
  (_label, parseWithValue) => {
    const { error } = parseWithValue(Array(30_000).fill(1));
    expect(error.issues.length).toBeLessThan(100);
  },
);
