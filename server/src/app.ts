import { MEDIA_PATH } from '@sunbula/core';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import { xContentTypeOptions } from 'helmet';
import type { Dependencies } from './context';
import { ApiError } from './http/api-error';
import { createErrorHandler, MAX_BODY_BYTES } from './middleware/errors';
import { createRequestLog } from './middleware/request-log';
import { createRouteHandler } from './middleware/route-handler';
import { createMediaHandlers, createWebAppHandlers } from './middleware/static-files';
import { ROUTES } from './routes';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', dependencies.trustedProxies);
  // Any origin may call the API: it uses bearer tokens and no cookies.
  app.use(
    createRequestLog(dependencies.logger),
    cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS, exposedHeaders: 'Retry-After' }),
    xContentTypeOptions(),
  );

  const parseJson = express.json({ limit: MAX_BODY_BYTES });
  const compressResponse = compression();
  for (const route of ROUTES) {
    app[route.method](
      route.path,
      route.body ? parseJson : compressResponse,
      createRouteHandler(route, dependencies),
    );
  }

  app.use(MEDIA_PATH, createMediaHandlers(dependencies.mediaDirectory));
  app.use('/app', createWebAppHandlers(dependencies.webAppDirectory));
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use(() => {
    throw new ApiError('notFound', 'No route or file matches the request');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
