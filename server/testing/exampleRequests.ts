import { z } from 'zod';
import type { RouteDescription } from '@/lib/http/definition';
import type { Place } from '@/lib/http/portfolioSource';
import type { Client, Reply } from './client';

export interface Route extends RouteDescription {
  method: string;
  path: string;
}

export type Example = Record<Place, Record<string, unknown>>;

export interface Field {
  place: Place;
  name: string;
  shape: Shape;
}

export type Shape = z.core.JSONSchema.BaseSchema;

/** Gives the value for a field, by its name, where its shape does not say what is valid. */
export type Hints = (name: string) => unknown;

const PLACES = ['params', 'query', 'body'] as const;

function shapeOf(schema: z.ZodType | undefined): Shape {
  return schema ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }) : {};
}

/** A value that fits the shape, with every field of a nested object filled in. */
export function exampleOf(name: string, shape: Shape, hints: Hints): unknown {
  const hinted = hints(name);
  if (hinted !== undefined) return hinted;
  const choice = (shape.anyOf ?? shape.oneOf)?.findLast(({ type }) => type !== 'null');
  if (choice) return exampleOf(name, choice, hints);
  if (shape.const !== undefined || shape.enum) return shape.const ?? shape.enum![0];
  if (shape.type === 'array') return [exampleOf(name.replace(/s$/, ''), shape.items as Shape, hints)];
  if (shape.type === 'object') {
    const fields = Object.entries(shape.properties ?? {});
    return Object.fromEntries(
      fields.map(([field, inner]) => [field, exampleOf(field, inner as Shape, hints)]),
    );
  }
  if (shape.format === 'date') return '2024-01-31';
  return shape.type === 'boolean' ? true : shape.type === 'integer' ? 1 : '1';
}

export function fieldsOf(route: Route): Field[] {
  return PLACES.flatMap((place) =>
    Object.entries(shapeOf(route[place]).properties ?? {}).map(([name, shape]) => ({
      place,
      name,
      shape: shape as Shape,
    })),
  );
}

/** The required fields of a route, worked out from its own schemas. */
export function exampleRequest(route: Route, hints: Hints): Example {
  const example: Example = { params: {}, query: {}, body: {} };
  for (const { place, name, shape } of fieldsOf(route)) {
    if (shapeOf(route[place]).required?.includes(name)) example[place][name] = exampleOf(name, shape, hints);
  }
  return example;
}

export function withField(example: Example, { place, name }: Omit<Field, 'shape'>, value: unknown): Example {
  return { ...example, [place]: { ...example[place], [name]: value } };
}

/** `rawBody` is sent as it is, in place of the example's body. */
export function sendExample(
  client: Client,
  route: Route,
  { params, query, body }: Example,
  rawBody?: string | Uint8Array,
): Promise<Reply> {
  const segment = (name: string): string =>
    encodeURIComponent(Buffer.from(String(params[name])).toString()) || '-';
  const path = route.path.replace(/\{(\w+)\}/g, (_, name: string) => segment(name));
  return client.send(route.method, path, rawBody ?? (route.body ? body : undefined), { query });
}
