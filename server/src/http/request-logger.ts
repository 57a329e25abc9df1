import { randomUUID } from 'node:crypto';

import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

function assignRequestId(_request: Request, response: Response): string {
  const requestId = randomUUID();
  response.setHeader('X-Request-Id', requestId);
  return requestId;
}

/** Logs no headers and no query string, because they hold tokens and phone numbers. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: assignRequestId,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id, method: request.method, path: request.path }),
      res: (response: Response) => ({ status: response.statusCode }),
    },
  });
}
