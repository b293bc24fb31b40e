import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern, never the URL, headers, body or address, which identify a family. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const route: string = request.route?.path ?? request.baseUrl;
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method: request.method, route, status: response.statusCode, durationMs }, 'Request');
    });
    next();
  };
}
