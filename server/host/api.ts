import type { IncomingMessage } from 'node:http';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { RouteHandler } from '@/lib/http/definition';
import { invalid, methodNotAllowed, notFound } from '@/lib/http/errors';
import type { Call } from '@/lib/http/exchange';
import { routeFinder, routePath } from '@/lib/http/routePaths';
import { serverFolder } from '@/lib/paths';
import type { HomeHandler } from '@/lib/reports/book/warmUp';
import { sendReply, type Listener } from './respond';

type Handlers = Record<string, RouteHandler>;

/** A route file as Next builds it. */
interface Entrypoint {
  routeModule: { ensureUserland(): Promise<void>; userland: Handlers };
}

/** Every parameter is an id or a plain word. */
const PLAIN_PATH = /^[\w/-]+(\.json)?$/;

const load = createRequire(join(serverFolder, '.next', 'server', 'index.js'));

async function loadRoute([page, file]: [string, string]): Promise<{ path: string; handlers: Handlers }> {
  const { routeModule } = (await load(`./${file}`)) as Entrypoint;
  await routeModule.ensureUserland();
  return { path: routePath(page), handlers: { ...routeModule.userland } };
}

const callOf = (request: IncomingMessage): Call => ({
  method: request.method!,
  url: new URL(request.url!, 'http://server'),
  header: (name) => request.headers[name]?.toString(),
  body: () => request.iterator({ destroyOnReturn: false }),
});

/**
 * Serves the routes that Next has built. Next's own server is left out: it doubles the time of a report, loads each
 * route only when it is first called, and refuses unknown addresses with a page instead of JSON.
 */
export async function serveApi(): Promise<{ api: Listener; home: HomeHandler }> {
  const manifest = Object.entries(load('./app-paths-manifest.json') as Record<string, string>);
  const findRoute = routeFinder(
    await Promise.all(manifest.filter(([page]) => page.endsWith('/route')).map(loadRoute)),
  );

  const api: Listener = async (request, response, pathname) => {
    const { route, params } = findRoute(pathname) ?? {};
    if (!route) throw notFound('Route');
    const handler = route.handlers[request.method === 'HEAD' ? 'GET' : request.method!];
    if (!handler) throw methodNotAllowed(Object.keys(route.handlers));
    if (!PLAIN_PATH.test(pathname)) throw invalid('The path holds a character that no route takes.');
    await sendReply(response, await handler.answer(callOf(request), params));
  };
  const { description } = findRoute('/home')!.route.handlers.GET!;
  return { api, home: (description as typeof description & { handler: HomeHandler }).handler };
}
