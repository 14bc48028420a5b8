/** The contract as an OpenAPI document. */
import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { contract } from '@tamis/shared/api';
import type { Endpoint } from '@tamis/shared/api/endpoint';
import { z } from 'zod';

const JSON_TYPE = 'application/json';

const refusal = z
  .object({ code: z.string(), message: z.string(), field: z.string().optional() })
  .meta({ id: 'Refusal' });

function contentOf(
  mediaType: string,
  schema: z.ZodType,
): { content: Record<string, { schema: z.ZodType }> } {
  return { content: { [mediaType]: { schema } } };
}

function bodyOf({ encoding, body }: Endpoint): ReturnType<typeof contentOf> | undefined {
  if (encoding === 'photo')
    return contentOf(
      'multipart/form-data',
      z.object({ photo: z.string().meta({ format: 'binary' }) }),
    );
  if (encoding === 'raw') return contentOf(JSON_TYPE, z.looseObject({}));
  return (
    body && contentOf(encoding === 'form' ? 'application/x-www-form-urlencoded' : JSON_TYPE, body)
  );
}

function successOf({ response, document }: Endpoint): RouteConfig['responses'] {
  if (!response && !document) return { 204: { description: 'Done' } };
  return {
    200: { description: 'Done', ...contentOf(document ?? JSON_TYPE, response ?? z.string()) },
  };
}

function describe(route: string, endpoint: Endpoint): RouteConfig {
  const [method, path] = route.split(' ') as [string, string];
  const { summary, access, params, query } = endpoint;
  return {
    method: method.toLowerCase() as RouteConfig['method'],
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    description: `Access: ${access}.`,
    tags: path.split('/').slice(1, 2),
    security: access === 'public' ? [] : [{ bearer: [] }],
    request: { params, query, body: bodyOf(endpoint) },
    responses: {
      ...successOf(endpoint),
      default: { description: 'Refused', ...contentOf(JSON_TYPE, refusal) },
    },
  };
}

let described: string | undefined;

export function openApiDocument(): string {
  return (described ??= JSON.stringify(
    new OpenApiGeneratorV31([
      {
        type: 'component',
        componentType: 'securitySchemes',
        name: 'bearer',
        component: { type: 'http', scheme: 'bearer' },
      },
      ...Object.entries<Endpoint>(contract).map(([route, endpoint]) => ({
        type: 'route' as const,
        route: describe(route, endpoint),
      })),
    ]).generateDocument({ openapi: '3.1.0', info: { title: 'Tamis', version: '1' } }),
  ));
}
