/** Named functions that corrupt the URL, headers or body bytes of an encoded request. */
import { gzipSync } from 'node:zlib';

const QUERY_SUFFIXES = [
  '%',
  '%00',
  '%C3%28',
  '&cursor=a&cursor=b',
  '&__proto__=a&toString=b',
  '&a=1'.repeat(2000),
];
const PATH_SUFFIXES = ['%', '%00', '%FF', '/'];
const BODIES = [
  '',
  'null',
  "{'a':1,}",
  '{"__proto__":{"id":1},"toString":1}',
  '['.repeat(30_000) + ']'.repeat(30_000),
  'a=1&'.repeat(2000),
];
const HEADER_VALUES = {
  'content-type': [
    '',
    ';=',
    'text/plain',
    'application/json; charset=latin1',
    'application/json; charset=utf-16',
    'application/json; charset=utf-99',
    'application/x-www-form-urlencoded; charset=iso-8859-1',
    'multipart/form-data',
    'multipart/form-data; boundary=other',
  ],
  'content-encoding': ['gzip', 'br', 'deflate', 'constructor'],
  'accept-language': ['', '*;q=0', 'fr;q=x,,;', 'constructor', 'é', 'de,'.repeat(2000)],
  authorization: ['Bearer', 'Bearer é', 'Bearer a b', 'Basic YTpi'],
  accept: [';;', 'image/png'],
  origin: ['null', 'é'],
  'x-forwarded-for': ['unknown, ::::'],
  range: ['bytes=9-1'],
  'if-none-match': ['*'],
};

const LOWERCASE_A = 0x61;
const INVALID_UTF8_BYTE = 0xff;

const truncateBytes = (bytes) => bytes.subarray(0, bytes.length / 2);

function setHeader(request, name, value) {
  return { ...request, headers: { ...request.headers, [name]: value } };
}

function setBody(request, ...chunks) {
  return { ...request, body: Buffer.concat(chunks.map((chunk) => Buffer.from(chunk))) };
}

function setGzipBody(request, bytes) {
  return setBody(setHeader(request, 'content-encoding', 'gzip'), bytes);
}

function createVariants(label, values, corrupt) {
  return Object.fromEntries(
    values.map((value) => [`${label} ${value.slice(0, 40)}`, (request) => corrupt(request, value)]),
  );
}

export const REQUEST_CORRUPTIONS = {
  'duplicate query keys': (request) => ({ ...request, query: `${request.query}&${request.query}` }),
  'array query keys': (request) => ({ ...request, query: request.query.replaceAll('=', '[]=') }),
  ...createVariants('query suffix', QUERY_SUFFIXES, (request, suffix) => ({
    ...request,
    query: request.query + suffix,
  })),
  ...createVariants('path suffix', PATH_SUFFIXES, (request, suffix) => ({
    ...request,
    path: request.path + suffix,
  })),

  'truncated body': (request) => setBody(request, truncateBytes(request.body)),
  'duplicate body': (request) => setBody(request, request.body, '&', request.body),
  'byte order mark': (request) => setBody(request, '\ufeff', request.body),
  'invalid UTF-8': (request) => ({
    ...request,
    body: request.body.map((byte) => (byte === LOWERCASE_A ? INVALID_UTF8_BYTE : byte)),
  }),
  'truncated gzip body': (request) => setGzipBody(request, truncateBytes(gzipSync(request.body))),
  'gzip body of 1 MB': (request) => setGzipBody(request, gzipSync(' '.repeat(2 ** 20))),
  ...createVariants('body', BODIES, setBody),

  ...Object.assign(
    ...Object.entries(HEADER_VALUES).map(([name, values]) =>
      createVariants(`${name}:`, values, (request, value) => setHeader(request, name, value)),
    ),
  ),
};
