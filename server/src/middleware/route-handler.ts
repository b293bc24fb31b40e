import type { Request, RequestHandler } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../context';
import { ApiError, requireAuthenticated } from '../lib/api-error';
import { computeSha256 } from '../lib/credentials';
import { findSession } from '../models/session.model';
import type { Access, ContextByAccess, Route } from '../routes/route';
import { sendCacheableData } from './cacheable-response';

const MAX_REPORTED_ISSUE_COUNT = 5;

export function parseInput<Input>(schema: z.ZodType<Input>, input: unknown, inputName: string): Input {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const descriptions = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${[inputName, ...path].join('.')}: ${message}`);
  throw new ApiError('invalidRequest', descriptions.join('; '));
}

async function createContext(
  dependencies: Dependencies,
  access: Access,
  request: Request,
): Promise<ContextByAccess[Access]> {
  const { pool } = dependencies;
  const now = dependencies.getCurrentTime();
  if (access === 'public') return { dependencies, pool, now };

  const tokenHash = computeSha256(
    requireAuthenticated(request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1]),
  );
  if (access === 'token') return { dependencies, pool, now, tokenHash };

  const { familyId, language, catalogVersion } = requireAuthenticated(await findSession(pool, tokenHash));
  const catalog = await dependencies.catalogCache.getCatalog(catalogVersion);
  return { dependencies, pool, now, tokenHash, familyId, language, catalog };
}

async function parseRequest(dependencies: Dependencies, route: Route, request: Request): Promise<object> {
  try {
    return {
      ...(route.body && parseInput(route.body, request.body, 'body')),
      ...(route.query && parseInput(route.query, request.query, 'query')),
      ...(route.params && parseInput(route.params, request.params, 'path')),
    };
  } catch (error) {
    // The controller will not look up the token, and 401 takes precedence over 400.
    if (route.access === 'token') await createContext(dependencies, 'family', request);
    throw error;
  }
}

/** Authenticates, validates, calls the route's controller and wraps its result in `{data}`. */
export function createRouteHandler(route: Route, dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    const context = await createContext(dependencies, route.access, request);
    const data = await route.handle(context, await parseRequest(dependencies, route, request));
    response.status(route.successStatus ?? 200);
    if (route.isCacheable) return sendCacheableData(request, response, data);
    // `response.json` would hash the body for an ETag that no client may use.
    response
      .setHeader('Cache-Control', 'no-store')
      .setHeader('Content-Type', 'application/json; charset=utf-8');
    response.end(JSON.stringify({ data }));
  };
}
