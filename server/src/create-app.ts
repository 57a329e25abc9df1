import cors from 'cors';
import express, { type Express, type Router } from 'express';

import { authenticateRequest } from './auth/sessions';
import type { ServerContext } from './context';
import { handlers } from './handlers';
import { createContractRouter } from './http/contract-router';
import { handleError, handleUnknownRoute } from './http/error-handler';
import { createRequestLogger } from './http/request-logger';
import { createSecurityHeaders } from './http/security-headers';
import { createWebAppRouter } from './http/web-app';

const EXPOSED_HEADERS = ['Retry-After', 'X-Request-Id', 'X-Server-Time', 'Content-Disposition'];
const PREFLIGHT_CACHE_SECONDS = 7200;

export interface AppOptions {
  /** Browser origins that may call the API, besides its own. */
  corsOrigins?: (string | RegExp)[];
  /** Origins from which the web app may load the payment vendor's sheet. */
  paymentOrigins?: string[];
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount?: number;
  /** The directory of the exported web app. Without it only the API is served. */
  webRoot?: string;
  /** Routes that an entry point adds to those of the contract. */
  additionalRoutes?: Router;
}

export function createApp(context: ServerContext, options: AppOptions = {}): Express {
  const { corsOrigins = [], trustedProxyCount = 0, webRoot, additionalRoutes } = options;
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  // API replies are either never cached or immutable, so hashing them would be wasted work.
  app.set('etag', false);

  app.use(createRequestLogger(context.logger), createSecurityHeaders(options.paymentOrigins));
  if (corsOrigins.length > 0) {
    app.use(
      cors({
        origin: corsOrigins,
        exposedHeaders: EXPOSED_HEADERS,
        maxAge: PREFLIGHT_CACHE_SECONDS,
      }),
    );
  }
  app.use(createContractRouter(context, handlers, authenticateRequest));
  if (additionalRoutes) app.use(additionalRoutes);
  if (webRoot) app.use(createWebAppRouter(webRoot));
  app.use(handleUnknownRoute, handleError);
  return app;
}
