/** From `/accounts/[id]/route` to `/accounts/{id}`, as OpenAPI writes it. */
export function routePath(page: string): string {
  return page
    .replace(/\/route(\.ts)?$/, '')
    .replaceAll('[', '{')
    .replaceAll(']', '}');
}

function matchPath(pattern: string, pathname: string): Record<string, string> | undefined {
  const expected = pattern.split('/');
  const actual = pathname.split('/');
  if (expected.length !== actual.length) return undefined;

  const params: Record<string, string> = {};
  for (const [index, segment] of expected.entries()) {
    const value = actual[index]!;
    if (segment.startsWith('{') && value) params[segment.slice(1, -1)] = value;
    else if (segment !== value) return undefined;
  }
  return params;
}

/** The route for an address, with its parameters. As in Next, a fixed segment wins over a parameter. */
export function findRoute<Route extends { path: string }>(
  routes: Route[],
  pathname: string,
): { route: Route; params: Record<string, string> } | undefined {
  let best: { route: Route; params: Record<string, string> } | undefined;
  for (const route of routes) {
    const params = matchPath(route.path, pathname);
    // "{" sorts after every letter.
    if (params && (!best || route.path < best.route.path)) best = { route, params };
  }
  return best;
}
