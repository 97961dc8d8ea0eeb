import { request as forward } from 'node:http';
import { pipeline } from 'node:stream';
import { notFound, unavailable } from '@/lib/http/errors';
import { sendError, type Listener } from './respond';

export const SANDBOX_PATH = '/sandbox';

/** One plain name: the pages for people, and not the protocol's claim and access paths below them. */
const PAGE = /^\/[a-z]+(\.[a-z]+)?$/;

/** Shows the sandbox's pages at the main address, because a phone cannot reach the sandbox's own. */
export function proxySandboxPages(sandboxUrl: string): Listener {
  return (request, response, pathname) => {
    const page = pathname.slice(SANDBOX_PATH.length);
    if (!PAGE.test(page)) throw notFound('Page');

    const headers = { 'content-type': request.headers['content-type'] ?? 'text/plain' };
    const upstream = forward(sandboxUrl + page, { method: request.method, headers }, (answer) => {
      response.writeHead(answer.statusCode!, answer.headers);
      pipeline(answer, response, () => {});
    });
    upstream.on('error', () => {
      if (!response.headersSent) sendError(response, unavailable('The sandbox did not answer.'));
    });
    request.on('error', () => upstream.destroy()).pipe(upstream);
  };
}
