import compression from 'compression';
import express, { Router } from 'express';

import { handleUnknownRoute } from './error-handler';
import { mapPageHeaders } from './security-headers';

const BASE_PATH = '/app';
/** Expo puts a content hash in the name of every file in these directories. */
const HASHED_DIRECTORIES = ['_expo', 'assets'];

/** Serves the exported web app under /app, where its pages cannot collide with API paths. */
export function createWebAppRouter(webRoot: string): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect(`${BASE_PATH}/`));
  router.use(BASE_PATH, compression());
  router.get(`${BASE_PATH}/assets/*name.html`, mapPageHeaders);
  for (const directory of HASHED_DIRECTORIES) {
    const serveFiles = express.static(`${webRoot}/${directory}`, { immutable: true, maxAge: '1y' });
    router.use(`${BASE_PATH}/${directory}`, serveFiles, handleUnknownRoute);
  }
  router.use(BASE_PATH, express.static(webRoot));
  router.get(`${BASE_PATH}/*page`, (_request, response) =>
    response.sendFile('index.html', { root: webRoot }),
  );
  return router;
}
