import type { Parsed, RouteKey, RouteReply, Routes, User } from '@zoji/core/contract';
import type { Request, Response } from 'express';

import type { ServerContext } from '../context';

export interface RouteRequest<Key extends RouteKey> {
  user: Routes[Key]['access'] extends 'public' ? User | null : User;
  params: Parsed<Key, 'params'>;
  query: Parsed<Key, 'query'>;
  body: Routes[Key] extends { rawBody: object } ? Buffer : Parsed<Key, 'body'>;
  request: Request;
  /** For routes with `replyContentType`, whose handlers write the reply themselves. */
  response: Response;
}

/** One handler for each route of the contract. Each feature exports a part of it. */
export type RouteHandlers = {
  [Key in RouteKey]: (
    context: ServerContext,
    request: RouteRequest<Key>,
  ) => Promise<RouteReply<Key>>;
};
