/** Encodes and sends requests with node:http, because fetch normalizes or rejects malformed ones. */
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { contract } from '@tamis/shared/api';

const RESPONSE_TIMEOUT_MS = 30_000;
const MULTIPART_BOUNDARY = 'tamis-boundary';
/** U+D83C in WTF-8. `encodeURIComponent` throws on a lone surrogate. */
const ENCODED_LONE_SURROGATE = '%ED%A0%BC';

function encodeComponent(value) {
  const characters = [...(typeof value === 'object' ? JSON.stringify(value) : String(value))];
  return characters
    .map((character) =>
      character.isWellFormed() ? encodeURIComponent(character) : ENCODED_LONE_SURROGATE,
    )
    .join('');
}

/** An array value repeats its key. */
function encodeForm(fields) {
  return Object.entries(fields ?? {})
    .filter(([, value]) => value !== undefined)
    .flatMap(([key, value]) => [value].flat().map((item) => `${key}=${encodeComponent(item)}`))
    .join('&');
}

/** Writes Infinity as the literal 1e999, where `JSON.stringify` would write null. */
export function encodeJson(value) {
  const json = JSON.stringify(value, (_key, item) => (item === Infinity ? '<Infinity>' : item));
  return json?.replaceAll('"<Infinity>"', '1e999') ?? '';
}

function encodePhoto(fileBytes) {
  const disposition = 'Content-Disposition: form-data; name="photo"; filename="a.jpg"';
  return Buffer.concat([
    Buffer.from(`--${MULTIPART_BOUNDARY}\r\n${disposition}\r\n\r\n`),
    fileBytes,
    Buffer.from(`\r\n--${MULTIPART_BOUNDARY}--\r\n`),
  ]);
}

const ENCODINGS = {
  json: { contentType: 'application/json', encode: encodeJson },
  raw: { contentType: 'application/json', encode: encodeJson },
  form: { contentType: 'application/x-www-form-urlencoded', encode: encodeForm },
  photo: {
    contentType: `multipart/form-data; boundary=${MULTIPART_BOUNDARY}`,
    encode: encodePhoto,
  },
};

/** `request.signBody(bytes)`, if present, returns the headers that authenticate the body. */
export function encodeRequest(route, request, caller = {}) {
  const [method, pathPattern] = route.split(' ');
  const { contentType, encode } = ENCODINGS[contract[route]?.encoding ?? 'json'];
  const body = Buffer.from(encode(request.body));
  return {
    method,
    path: pathPattern.replace(/:(\w+)/g, (_match, name) => encodeComponent(request.params[name])),
    query: encodeForm(request.query),
    body,
    headers: {
      ...(caller.token && { authorization: `Bearer ${caller.token}` }),
      ...(body.length > 0 && { 'content-type': contentType }),
      ...request.signBody?.(body),
      ...request.headers,
    },
  };
}

/** Returns the ClientRequest of `rawRequest`, with no body written yet. */
export function openRequest(server, { method, path, query, headers }) {
  return httpRequest(server.url, {
    method,
    path: query ? `${path}?${query}` : path,
    headers,
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  });
}

/** `outcome` is `ok` for a status below 400, and otherwise such as `404 match_not_found`. */
export async function readResponse(clientRequest) {
  const [response] = await once(clientRequest, 'response');
  const status = response.statusCode;
  const content = await text(response);
  const isJson = content !== '' && response.headers['content-type']?.includes('json');
  const body = isJson ? JSON.parse(content) : content;
  return { status, body, outcome: status < 400 ? 'ok' : `${status} ${body.code}` };
}

export function sendRawRequest(server, rawRequest) {
  const clientRequest = openRequest(server, rawRequest);
  clientRequest.setHeader('content-length', rawRequest.body.length);
  return readResponse(clientRequest.end(rawRequest.body));
}

export function sendRequest(server, route, request, caller) {
  return sendRawRequest(server, encodeRequest(route, request, caller));
}
