import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import sirv from 'sirv';
import { ApiError, methodNotAllowed, notFound } from '@/lib/http/errors';
import { webBuildFolder } from '@/lib/paths';
import { sendError, type Listener } from './respond';

export const WEB_APP_PATH = '/app';

// react-native-web writes its styles into the page, and a shared image is drawn from data and blob addresses.
const PAGE_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "connect-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the app's web build, compressed, with its one page for every address that is not a file. */
export function serveWebApp(): Listener {
  if (!existsSync(webBuildFolder)) {
    return (_request, response) =>
      sendError(
        response,
        new ApiError(404, 'not_found', 'The web app has not been built. Run "npm run build".'),
      );
  }
  const serveFile = sirv(webBuildFolder, {
    etag: true,
    brotli: true,
    gzip: true,
    setHeaders(response, pathname) {
      response.setHeader(
        'cache-control',
        HAS_CONTENT_HASH.test(pathname) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  return (request, response, pathname) => {
    if (request.method !== 'GET' && request.method !== 'HEAD') throw methodNotAllowed(['GET']);
    // The build's base address ends in a slash.
    if (pathname === WEB_APP_PATH)
      return response.writeHead(302, { location: request.url!.replace(WEB_APP_PATH, '$&/') }).end();
    response.setHeader('content-security-policy', PAGE_POLICY);
    // Lets the service worker also answer for / and /app when the server is out of reach.
    response.setHeader('service-worker-allowed', '/');
    // Nothing here is fetched in parts, and sirv throws on a range that runs backwards.
    delete request.headers.range;
    // Not sirv's `single` option, whose pattern for file names takes exponential time on some paths.
    request.url = extname(pathname) ? pathname.slice(WEB_APP_PATH.length) : '/';
    return serveFile(request, response, () => sendError(response, notFound('File')));
  };
}
