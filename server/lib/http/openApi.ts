import { errorSchema, idSchema } from '@family-office/core/schemas/common';
import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { successStatus, type RouteDescription } from './definition';
import { allRoutes } from './routeTable';

type Content = Record<string, { schema: z.ZodType }>;

const errorBody = errorSchema.meta({ id: 'Error' });

const idempotencyHeader = z.object({
  'Idempotency-Key': z.string().optional().describe('A repeat returns the first answer and does nothing.'),
});

function contentOf(schema: z.ZodType | undefined, textType?: string): Content | undefined {
  if (textType) return { [textType]: { schema: z.string() } };
  return schema && { 'application/json': { schema } };
}

function describeOperation(method: string, path: string, route: RouteDescription): ZodOpenApiOperationObject {
  const isPublic = route.role === 'anyone';
  const body = contentOf(route.body, route.rawBody);
  return {
    summary: route.summary,
    description: route.portfolio && `Needs the role ${route.role} or above in the portfolio.`,
    tags: [path.split('/')[1]!],
    security: isPublic ? [] : [{ session: [] }],
    requestParams: {
      path: (route.params ?? z.object(path.includes('{id}') ? { id: idSchema } : {})) as z.ZodObject,
      query: (route.query ?? z.object()) as z.ZodObject,
      header: isPublic || method === 'GET' ? z.object() : idempotencyHeader,
    },
    requestBody: body && { content: body },
    responses: {
      [successStatus(route, method)]: {
        description: 'Success',
        content: contentOf(route.response, route.produces),
      },
      default: { description: 'A refusal or a failure', content: contentOf(errorBody) },
    },
  };
}

export async function describeApi(): Promise<object> {
  const paths: ZodOpenApiPathsObject = {};
  for (const { method, path, handler } of await allRoutes()) {
    paths[path] = {
      ...paths[path],
      [method.toLowerCase()]: describeOperation(method, path, handler.description),
    };
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Family Office Reporting', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      paths,
    },
    // An answer's fields often share a schema with a request's, and a transform has no JSON Schema for its output.
    { allowEmptySchema: { transform: true, pipe: true, custom: true } },
  );
}
