import next from 'next';
import { invalid, methodNotAllowed, notFound } from '@/lib/http/errors';
import { matchPath } from '@/lib/http/matchPath';
import { serverFolder } from '@/lib/paths';
import type { Listener } from './respond';

export const OPEN_API_PATH = '/openapi.json';

export async function startNext(): Promise<Listener> {
  const app = next({ dir: serverFolder, dev: false, quiet: true });
  await app.prepare();
  const handle = app.getRequestHandler();
  return (request, response) => handle(request, response);
}

/** Lets through only what the API describes, and refuses the rest in JSON where Next would answer with a page. */
export async function guardApi(origin: string, api: Listener): Promise<Listener> {
  const answer = await fetch(origin + OPEN_API_PATH);
  if (!answer.ok) throw new Error('The routes could not be loaded.');
  const { paths } = (await answer.json()) as { paths: Record<string, object> };
  const routes = Object.entries(paths).map(([path, operations]) => ({
    path,
    methods: Object.keys(operations).map((method) => method.toUpperCase()),
  }));

  return (request, response, pathname) => {
    const route = routes.find(({ path }) => path === pathname) ?? routes.find(({ path }) => matchPath(path, pathname));
    if (!route) throw notFound('Route');
    if (!route.methods.includes(request.method === 'HEAD' ? 'GET' : request.method!)) throw methodNotAllowed(route.methods);
    // Every parameter is an id or a plain word.
    if (!/^[\w/-]+(\.json)?$/.test(pathname)) throw invalid('The path holds a character that no route takes.');
    return api(request, response, pathname);
  };
}
