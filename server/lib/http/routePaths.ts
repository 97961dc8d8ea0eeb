/** From `/accounts/[id]/route` to `/accounts/{id}`, as OpenAPI writes it. */
export function routePath(page: string): string {
  return page
    .replace(/\/route(\.ts)?$/, '')
    .replaceAll('[', '{')
    .replaceAll(']', '}');
}

interface Match<Route> {
  route: Route;
  params: Record<string, string>;
}

/** Finds the route for an address, with its parameters. As in Next, a fixed segment wins over a parameter. */
export function routeFinder<Route extends { path: string }>(
  routes: Route[],
): (pathname: string) => Match<Route> | undefined {
  const patterns = routes
    // "{" sorts after every letter.
    .toSorted((a, b) => (a.path < b.path ? -1 : 1))
    .map((route) => {
      const source = route.path.replaceAll('.', '\\.').replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
      return { route, pattern: new RegExp(`^${source}$`) };
    });
  return (pathname) => {
    const found = patterns.find(({ pattern }) => pattern.test(pathname));
    return found && { route: found.route, params: { ...found.pattern.exec(pathname)!.groups } };
  };
}
