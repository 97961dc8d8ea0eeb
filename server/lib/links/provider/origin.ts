const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Credentials and balances may travel in the clear only within this machine. */
export const isPrivateTransport = ({ protocol, hostname }: URL): boolean =>
  protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname));

/** A provider's tokens are addresses, which the server will call: only the operator's own origin is trusted. */
export function urlOnOrigin(text: string, root: URL): URL | undefined {
  const url = URL.canParse(text) ? new URL(text) : undefined;
  return url && url.origin === root.origin && isPrivateTransport(url) ? url : undefined;
}
