import type { Route } from '@pg-booking/shared/contract';
import { z } from 'zod';

const schemaOf = (schema: z.ZodType, io: 'input' | 'output') =>
  z.toJSONSchema(schema, { io, unrepresentable: 'any', target: 'openapi-3.0' });
const asJson = (schema: object) => ({ 'application/json': { schema } });

const UPLOAD = {
  'multipart/form-data': {
    schema: { type: 'object', properties: { file: { type: 'string', format: 'binary' } } },
  },
};
const REFUSAL = {
  description: 'A refusal',
  content: asJson(schemaOf(z.looseObject({ code: z.string(), message: z.string() }), 'output')),
};

function operationOf(operationId: string, route: Route) {
  const query = route.query && schemaOf(route.query, 'input');
  const body = route.upload ? UPLOAD : route.body && asJson(schemaOf(route.body, 'input'));
  const reply = route.download ? { [route.download]: {} } : asJson(schemaOf(route.reply, 'output'));
  return {
    operationId,
    summary: route.summary,
    tags: [route.access],
    security: route.access === 'public' ? [{}, { bearer: [] }] : [{ bearer: [] }],
    parameters: [
      ...[...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
        name,
        in: 'path',
        required: true,
        schema: { type: 'string' },
      })),
      ...Object.entries(query?.properties ?? {}).map(([name, schema]) => ({
        name,
        in: 'query',
        required: query?.required?.includes(name),
        schema,
      })),
      ...(route.creates ? [{ name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } }] : []),
    ],
    requestBody: body && { content: body },
    responses: { [route.creates ? 201 : 200]: { description: 'Done', content: reply }, default: REFUSAL },
  };
}

export function openApiOf(routes: Record<string, Route>) {
  const paths: Record<string, object> = {};
  for (const [name, route] of Object.entries(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(name, route) };
  }
  return {
    openapi: '3.0.3',
    info: { title: 'PG Booking', version: '1' },
    servers: [{ url: '/api' }],
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  };
}
