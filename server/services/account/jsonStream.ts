/** Serializes a large value to JSON incrementally. */
import { Readable } from 'node:stream';
import type { Batches } from '../../database/batches';

function isBatches(value: unknown): value is Batches<unknown> {
  return value instanceof Object && Symbol.asyncIterator in value;
}

function isPlainObject(value: unknown): value is object {
  return value instanceof Object && value.constructor === Object;
}

async function* serializeBatches(batches: Batches<unknown>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const batch of batches) {
    yield separator + batch.map((item) => JSON.stringify(item)).join(',');
    separator = ',';
  }
  yield ']';
}

async function* serializeObject(object: object): AsyncGenerator<string> {
  let separator = '';
  yield '{';
  for (const [key, value] of Object.entries(object)) {
    if (value === undefined) continue;
    yield `${separator}${JSON.stringify(key)}:`;
    if (isBatches(value)) yield* serializeBatches(value);
    else if (isPlainObject(value)) yield* serializeObject(value);
    else yield JSON.stringify(value);
    separator = ',';
  }
  yield '}';
}

/** Like `JSON.stringify(object)`, except that a `Batches` property becomes one flat array. */
export function createJsonStream(object: object): Readable {
  return Readable.from(serializeObject(object), { objectMode: false });
}
