import type { RouteHandler } from './definition';
import { routePath } from './routePaths';

export const METHODS = ['GET', 'POST', 'PUT', 'DELETE'] as const;
export type Method = (typeof METHODS)[number];
export type RouteModule = Partial<Record<Method, RouteHandler>>;

export interface RouteFile {
  path: string;
  load(): Promise<RouteModule>;
}

export const routeFiles: RouteFile[] = Object.entries(import.meta.glob('../../app/**/route.ts')).map(
  ([file, load]) => ({
    path: routePath(file.slice('../../app'.length)),
    load: load as RouteFile['load'],
  }),
);

export async function allRoutes(): Promise<{ method: Method; path: string; handler: RouteHandler }[]> {
  const modules = await Promise.all(routeFiles.map(({ load }) => load()));
  return routeFiles.flatMap(({ path }, index) =>
    METHODS.flatMap((method) => {
      const handler = modules[index]![method];
      return handler ? [{ method, path, handler }] : [];
    }),
  );
}
