import { MAX_IMPORT_BYTES } from '@family-office/core/schemas/imports';
import type { z } from 'zod';
import type { Db } from '@/db/client';
import { writeToPortfolio, writeToUser } from '@/db/locks';
import { followWrite } from '@/lib/reports/book/afterWrite';
import { runtime } from '@/lib/runtime';
import { authorise, bearerToken, type Grant } from './access';
import {
  Download,
  JsonText,
  successStatus,
  type Access,
  type RouteDefinition,
  type RouteDescription,
  type RouteHandler,
} from './definition';
import { asApiError, SERVER_FAULT } from './errors';
import { callOf, errorReply, jsonReply, responseOf, type Call, type Reply } from './exchange';
import { firstAnswer, requestKey, storeAnswer } from './idempotency';
import { readBytes, readJson, validate } from './input';
import { findTarget, type Place, type PortfolioTarget } from './portfolioSource';

type AnyDefinition = RouteDescription & { handler(context: object): unknown };

interface Admission {
  input: Record<Place, unknown>;
  key?: string;
  grant?: Grant;
  /** Checks the session, licence and role again. */
  recheck(db: Db): Promise<Grant>;
}

const NO_BYTES = Buffer.alloc(0);

/** Reads the request and checks who is calling. A missing session is reported ahead of bad input. */
async function admit(definition: AnyDefinition, request: Call, params: unknown): Promise<Admission> {
  const { db } = runtime();
  const isPublic = definition.role === 'anyone';
  const token = bearerToken(request) ?? '';
  const query = Object.fromEntries(request.url.searchParams);
  const input: Admission['input'] = { params, query, body: undefined };
  let key: string | undefined;
  let target: PortfolioTarget | undefined;
  const check = (connection: Db, sessionId?: string): Promise<Grant> =>
    authorise(connection, definition, { token, sessionId, target, key });

  try {
    if (definition.body) input.body = await readJson(request);
    if (request.method !== 'GET') key = requestKey(request);
    if (definition.portfolio) target = findTarget([definition.portfolio].flat(), input);
  } catch (error) {
    if (!isPublic) await check(db);
    throw error;
  }
  const grant = isPublic ? undefined : await check(db);
  return { input, key, grant, recheck: (connection) => check(connection, grant?.sessionId) };
}

function serialise(answer: unknown): string {
  return answer instanceof JsonText ? answer.text : (JSON.stringify(answer) ?? '');
}

/** Runs a signed-in user's write once for its Idempotency-Key, holding the lock of its portfolio or else its user. */
async function write(
  definition: AnyDefinition,
  { key, recheck }: Admission,
  grant: Grant,
  context: object,
): Promise<unknown> {
  const { db } = runtime();
  const { user, portfolioId } = grant;
  let finished = false;

  async function repeatedAnswer(connection: Db): Promise<JsonText | undefined> {
    const text = key && (await firstAnswer(connection, user.id, key));
    return text === undefined ? undefined : new JsonText(text);
  }

  async function remember(connection: Db, answer: unknown): Promise<unknown> {
    if (key) {
      await storeAnswer(connection, { userId: user.id, key, portfolioId, answer: serialise(answer) });
    }
    return answer;
  }

  function finish(step: (tx: Db, current: Grant) => unknown): Promise<unknown> {
    finished = true;
    const underLock = portfolioId ? writeToPortfolio : writeToUser;
    return underLock(db, portfolioId ?? user.id, async (tx) => {
      // The role, the record and the revision may all have changed while this waited for the lock.
      const current = await recheck(tx);
      return (await repeatedAnswer(tx)) ?? remember(tx, await step(tx, current));
    });
  }

  if (!definition.ownTransactions)
    return finish((tx, current) => definition.handler({ ...context, ...current, db: tx }));

  const answer = (await repeatedAnswer(db)) ?? (await definition.handler({ ...context, finish }));
  return finished ? answer : remember(db, answer);
}

async function respond(definition: AnyDefinition, request: Call, params: unknown): Promise<Reply> {
  const { db, log, gates } = runtime();
  const admission = await admit(definition, request, params);
  const { input } = admission;
  let { grant } = admission;
  const gated = definition.duringImports ? undefined : grant?.portfolioId;
  while (gates.closure(gated)) {
    await gates.closure(gated);
    grant = await admission.recheck(db);
  }
  const tasks: (() => unknown)[] = [];
  const context = {
    ...grant,
    db,
    request,
    params: definition.params && validate(definition.params, input.params),
    query: definition.query && validate(definition.query, input.query),
    body: definition.body && validate(definition.body, input.body),
    bytes: definition.rawBody ? await readBytes(request, MAX_IMPORT_BYTES) : NO_BYTES,
    afterCommit: (task: () => unknown) => tasks.push(task),
  };

  const isWrite = request.method !== 'GET' && request.method !== 'HEAD';
  const work = Promise.resolve(
    grant && isWrite ? write(definition, admission, grant, context) : definition.handler(context),
  );
  // An upload is an import, which closes the gate itself and so must not be waited for.
  const answer = await (gated && !definition.rawBody ? gates.admit(gated, work) : work);
  if (isWrite && gated) {
    const followed = followWrite(gated);
    // An import or a sync may have written a great deal, so its answer does not wait.
    if (!definition.ownTransactions) await followed;
  }
  for (const task of tasks) {
    // The write stands, so its answer must too.
    await Promise.resolve()
      .then(task)
      .catch((err: unknown) => log.error({ err }, 'A task after a write failed'));
  }

  const status = successStatus(definition, request.method);
  if (answer instanceof Download) return { status, headers: answer.headers, body: answer.text };
  return status === 204 ? { status } : jsonReply(status, serialise(answer));
}

/** The one way to make a route: it does the session, licence, role, validation, transaction, repeats and errors. */
export function route<
  A extends Access,
  P extends z.ZodType | undefined = undefined,
  Q extends z.ZodType | undefined = undefined,
  B extends z.ZodType | undefined = undefined,
  R extends z.ZodType | undefined = undefined,
>(definition: RouteDefinition<A, P, Q, B, R>): RouteHandler {
  const needsPortfolio = definition.role !== 'anyone' && definition.role !== 'user';
  if (needsPortfolio !== Boolean(definition.portfolio)) {
    throw new Error(`"${definition.summary}" must declare a portfolio role and a portfolio together.`);
  }

  async function answer(request: Call, params: unknown): Promise<Reply> {
    try {
      return await respond(definition as AnyDefinition, request, params ?? {});
    } catch (err) {
      const refusal = asApiError(err) ?? SERVER_FAULT;
      if (refusal.status >= 500) runtime().log.error({ err, route: definition.summary }, 'A request failed');
      return errorReply(refusal);
    }
  }
  const handle = async (request: Request, segment: { params: Promise<unknown> }): Promise<Response> =>
    responseOf(await answer(callOf(request), await segment.params));
  return Object.assign(handle, { answer, description: definition });
}
