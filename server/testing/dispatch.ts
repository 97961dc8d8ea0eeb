import { z } from 'zod';
import { routeFinder } from '@/lib/http/routePaths';
import { routeFiles, type Method } from '@/lib/http/routeTable';

const findRoute = routeFinder(routeFiles);

/** Calls the route file that Next would, and fails the test when a successful answer breaks the route's own schema. */
export async function dispatch(request: Request): Promise<Response> {
  const { pathname } = new URL(request.url);
  const { route: file, params } = findRoute(pathname) ?? {};
  const handler = (await file?.load())?.[request.method as Method];
  if (!file || !handler) throw new Error(`There is no route for ${request.method} ${pathname}.`);

  const response = await handler(request, { params: Promise.resolve(params) });
  const schema = handler.description.response;
  if (schema && response.ok && response.headers.get('content-type')?.includes('json')) {
    const { error } = schema.safeParse(await response.clone().json());
    if (error) throw new Error(`${request.method} ${file.path} broke its schema:\n${z.prettifyError(error)}`);
  }
  return response;
}
