import type { RouteHandler } from './definition';

export const METHODS = ['GET', 'POST', 'PUT', 'DELETE'] as const;
export type Method = (typeof METHODS)[number];
export type RouteModule = Partial<Record<Method, RouteHandler>>;

export interface RouteFile {
  /** As OpenAPI writes it: `/accounts/{id}`. */
  path: string;
  load(): Promise<RouteModule>;
}

/** Every route file, with fixed segments ahead of parameters, which is the order in which Next matches them. */
export const routeFiles: RouteFile[] = Object.entries(import.meta.glob('../../app/**/route.ts'))
  .map(([file, load]) => ({
    path: file.slice('../../app'.length, -'/route.ts'.length).replaceAll('[', '{').replaceAll(']', '}'),
    load: load as RouteFile['load'],
  }))
  .sort((first, second) => (first.path < second.path ? -1 : 1));

export async function allRoutes(): Promise<{ method: Method; path: string; handler: RouteHandler }[]> {
  const modules = await Promise.all(routeFiles.map(({ load }) => load()));
  return routeFiles.flatMap(({ path }, index) =>
    METHODS.flatMap((method) => {
      const handler = modules[index]![method];
      return handler ? [{ method, path, handler }] : [];
    }),
  );
}
