import { promisify } from 'node:util';

import { toIsoString } from '@zoji/core';
import { type RouteDefinition, type RouteKey, routes, type User } from '@zoji/core/contract';
import express, { type Request, type RequestHandler, type Response, Router } from 'express';

import type { ServerContext } from '../context';
import { ApiError } from './api-error';
import { consumeLimit } from './limits';
import type { RouteHandlers } from './route-handlers';
import { omitEmptyParameters, parsePathParameters, parseRequestPart } from './validation';

const MAX_JSON_BYTES = 100 * 1024;

type Authenticator = (context: ServerContext, request: Request) => Promise<User | null>;
type UntypedHandler = (context: ServerContext, request: object) => Promise<unknown>;
type BodyReader = (request: Request, response: Response) => Promise<unknown>;

function assertAccess(access: RouteDefinition['access'], user: User | null): void {
  if (access === 'public') return;
  if (!user)
    throw new ApiError('unauthenticated', 'The bearer token is missing, expired or revoked.');
  if (access === 'staff' && user.role !== 'staff') {
    throw new ApiError('forbidden', 'This route requires the staff role.');
  }
}

// Both parsers ignore Content-Type: skipping a mislabelled body would drop guards such as
// `expectedRefund` without an error.
function createBodyReader({ rawBody, body: schema }: RouteDefinition): BodyReader {
  if (rawBody) {
    const parseBytes = promisify(express.raw({ limit: rawBody.maxBytes, type: () => true }));
    return async (request, response) => {
      await parseBytes(request, response);
      return (request.body as Buffer | undefined) ?? Buffer.alloc(0);
    };
  }
  const parseJson = promisify(express.json({ limit: MAX_JSON_BYTES, type: () => true }));
  return async (request, response) => {
    if (!schema) return undefined;
    await parseJson(request, response);
    return parseRequestPart('body', schema, request.body ?? {});
  };
}

function createRequestHandler(
  context: ServerContext,
  route: RouteDefinition,
  handler: UntypedHandler,
  authenticate: Authenticator,
): RequestHandler {
  const readBody = createBodyReader(route);
  const { requestsPerAddress } = context.limiters;

  return async (request, response) => {
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('X-Server-Time', toIsoString(context.clock()));
    if (requestsPerAddress) await consumeLimit(requestsPerAddress, String(request.ip));

    const user = await authenticate(context, request);
    assertAccess(route.access, user);
    const params = route.params && parsePathParameters(route.params, request.params);
    const query =
      route.query && parseRequestPart('query', route.query, omitEmptyParameters(request.query));
    const body = await readBody(request, response);

    if (route.replyContentType) response.type(route.replyContentType);
    const reply = await handler(context, { user, params, query, body, request, response });
    if (route.reply) response.json(reply);
    else if (!route.replyContentType) response.status(204).end();
  };
}

/** Mounts every route of the contract with its access check and validation. */
export function createContractRouter(
  context: ServerContext,
  handlers: RouteHandlers,
  authenticate: Authenticator,
): Router {
  const router = Router();
  for (const key of Object.keys(routes) as RouteKey[]) {
    const [method = '', path = ''] = key.split(' ');
    const routerMethod = method.toLowerCase() as 'get' | 'post' | 'patch' | 'delete';
    const handler = handlers[key] as UntypedHandler;
    router[routerMethod](path, createRequestHandler(context, routes[key], handler, authenticate));
  }
  return router;
}
