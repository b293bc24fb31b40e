import type { Request, RequestHandler } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../context';
import { ApiError, requireAuthenticated } from '../http/api-error';
import { computeSha256 } from '../accounts/credentials';
import { authenticateToken } from '../accounts/authentication';
import { getClientAddress } from '../http/client-address';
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

function getBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

async function createContext(
  dependencies: Dependencies,
  access: Access,
  request: Request,
): Promise<ContextByAccess[Access]> {
  const { pool } = dependencies;
  const now = dependencies.getCurrentTime();
  if (access === 'public') return { dependencies, pool, now, clientAddress: getClientAddress(request) };

  const tokenHash = computeSha256(requireAuthenticated(getBearerToken(request)));
  if (access === 'token') return { dependencies, pool, now, tokenHash };

  const { familyId, language, catalogVersion } = await authenticateToken(pool, tokenHash);
  const catalog = await dependencies.catalogCache.getCatalog(catalogVersion);
  return { dependencies, pool, now, tokenHash, familyId, language, catalog };
}

function parseRequest(route: Route, request: Request): object {
  return {
    ...(route.body && parseInput(route.body, request.body, 'body')),
    ...(route.query && parseInput(route.query, request.query, 'query')),
    ...(route.params && parseInput(route.params, request.params, 'path')),
  };
}

async function callController(dependencies: Dependencies, route: Route, request: Request): Promise<unknown> {
  const context = await createContext(dependencies, route.access, request);
  try {
    return await route.handle(context, parseRequest(route, request));
  } catch (error) {
    // This lookup finds the reason of a 401, which also takes precedence over a 400.
    if (route.access === 'token' && error instanceof ApiError && [400, 401].includes(error.status))
      await createContext(dependencies, 'family', request);
    throw error;
  }
}

/** Each public route has its own queue, so that a school's sign-ins do not delay its health checks. */
function getClientKey({ access, path }: Route, request: Request): string {
  return (access !== 'public' && getBearerToken(request)) || `${path} ${getClientAddress(request)}`;
}

/** Waits in the client's queue, authenticates, validates, calls the controller and wraps its result in `{data}`. */
export function createRouteHandler(route: Route, dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    const data = await dependencies.runForClient(getClientKey(route, request), () =>
      callController(dependencies, route, request),
    );
    response.status(route.successStatus ?? 200);
    if (route.isCacheable) return sendCacheableData(request, response, data);
    // `response.json` would hash the body for an ETag that no client may use.
    response
      .setHeader('Cache-Control', 'no-store')
      .setHeader('Content-Type', 'application/json; charset=utf-8');
    response.end(JSON.stringify({ data }));
  };
}
