import { ZodError } from 'zod';
import { accountRoutes, publicRoutes } from './account-routes';
import { activityRoutes } from './activity-routes';
import { attemptRoutes } from './attempt-routes';
import { curriculumRoutes } from './curriculum-routes';
import { createState, HttpError, requireValue } from './state';

const ROUTES = {
  ...publicRoutes,
  ...accountRoutes,
  ...curriculumRoutes,
  ...attemptRoutes,
  ...activityRoutes,
};
const CREATION_ROUTES = ['POST /auth/signup', 'POST /children'];
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

export interface StandInRequest {
  method: string;
  /** The path with its query string. */
  url: string;
  authorization?: string;
  bodyText?: string;
}

export interface StandInResponse {
  status: number;
  bodyText: string;
}

interface Switches {
  /** Delays each response, after the request has taken effect. */
  delayMs: number;
  /** Drops each request before it has any effect. */
  isOffline: boolean;
  /** Returns the error status with which to refuse a request, or undefined to serve it. */
  getRefusalStatus?(request: StandInRequest): number | undefined;
}

function toErrorResponse({ status, code, message, reason }: HttpError): StandInResponse {
  return { status, bodyText: JSON.stringify({ error: { code, message, reason } }) };
}

/** The API in memory, independent of any transport. `listenOnLoopback` serves it over HTTP. */
export function createStandIn() {
  const state = createState();
  const switches: Switches = { delayMs: 0, isOffline: false };

  function routeRequest({ method, url, authorization, bodyText }: StandInRequest): unknown {
    const { pathname, searchParams } = new URL(url, 'http://localhost');
    const route = `${method} ${pathname.replace(UUID_PATTERN, ':id')}`;
    const token = authorization?.replace('Bearer ', '');
    const account = state.sessions.get(token);
    if (!account && !(route in publicRoutes))
      throw new HttpError(401, 'unauthenticated', state.endedSessions.get(token)?.reason);
    const id = UUID_PATTERN.exec(pathname)?.[0];
    const body = bodyText ? JSON.parse(bodyText) : undefined;
    return requireValue(ROUTES[route])({
      state,
      account,
      token,
      id,
      body,
      query: Object.fromEntries(searchParams),
    });
  }

  function computeResponse(request: StandInRequest): StandInResponse {
    const refusalStatus = switches.getRefusalStatus?.(request);
    if (refusalStatus)
      return toErrorResponse(
        new HttpError(refusalStatus, refusalStatus >= 500 ? 'internal' : 'invalidRequest'),
      );
    try {
      const status = CREATION_ROUTES.includes(`${request.method} ${request.url}`) ? 201 : 200;
      return { status, bodyText: JSON.stringify({ data: routeRequest(request) ?? null }) };
    } catch (error) {
      if (error instanceof HttpError) return toErrorResponse(error);
      if (error instanceof ZodError || error instanceof SyntaxError)
        return toErrorResponse(new HttpError(400, 'invalidRequest'));
      throw error;
    }
  }

  /** Rejects while the offline switch is on. */
  async function handleRequest(request: StandInRequest): Promise<StandInResponse> {
    if (switches.isOffline) throw new Error('switches.isOffline is true');
    const response = computeResponse(request);
    if (switches.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, switches.delayMs));
    return response;
  }

  return { state, switches, handleRequest };
}

export type StandIn = ReturnType<typeof createStandIn>;
