import type { IncomingMessage, ServerResponse } from 'node:http';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';
import { invalid, methodNotAllowed, notFound } from '@/lib/http/errors';
import { findRoute, routePath } from '@/lib/http/routePaths';
import { serverFolder } from '@/lib/paths';
import type { HomeHandler } from '@/lib/reports/book/warmUp';
import type { Listener } from './respond';

/** A route as Next builds it. See "Invoking Entrypoints" in Next's guide to adapters. */
interface Entrypoint {
  handler(request: IncomingMessage, response: ServerResponse, context: object): Promise<void>;
  routeModule: {
    ensureUserland(): Promise<void>;
    userland: { GET?: { description: { handler: HomeHandler } } };
  };
}

/** Every parameter is an id or a plain word. */
const PLAIN_PATH = /^[\w/-]+(\.json)?$/;

const load = createRequire(join(serverFolder, '.next', 'server', 'index.js'));

async function loadRoute([page, file]: [string, string]): Promise<
  Entrypoint & { path: string; methods: string[] }
> {
  const { handler, routeModule } = (await load(`./${file}`)) as Entrypoint;
  await routeModule.ensureUserland();
  return { handler, routeModule, path: routePath(page), methods: Object.keys(routeModule.userland) };
}

/**
 * Serves the routes that Next has built. Next's own server is left out: it adds a millisecond to every request,
 * loads each route only when it is first called, and refuses unknown addresses with a page instead of JSON.
 */
export async function serveApi(): Promise<{ api: Listener; home: HomeHandler }> {
  load('next/dist/build/adapter/setup-node-env.external');
  const manifest = Object.entries(load('./app-paths-manifest.json') as Record<string, string>);
  const routes = await Promise.all(manifest.filter(([page]) => page.endsWith('/route')).map(loadRoute));
  const relativeProjectDir = relative(process.cwd(), serverFolder);

  const api: Listener = (request, response, pathname) => {
    const route = findRoute(routes, pathname)?.route;
    if (!route) throw notFound('Route');
    if (!route.methods.includes(request.method === 'HEAD' ? 'GET' : request.method!))
      throw methodNotAllowed(route.methods);
    if (!PLAIN_PATH.test(pathname)) throw invalid('The path holds a character that no route takes.');
    return route.handler(request, response, { requestMeta: { relativeProjectDir } });
  };
  return { api, home: findRoute(routes, '/home')!.route.routeModule.userland.GET!.description.handler };
}
