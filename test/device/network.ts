import axios, { type AxiosAdapter } from 'axios';
import type { StandIn, StandInRequest, StandInResponse } from '../stand-in/stand-in';
import type { RunOperation } from './memory-adapters';

export const SLOW_RESPONSE_MS = 5000;
const PORTAL_PAGE = '<!doctype html><title>Wi-Fi sign-in</title>';

/** Responses that reach the app although the request never reached the API's routes. */
const INTERCEPTED_RESPONSES = {
  serverError: { status: 503, bodyText: '{"error":{"code":"unavailable","message":"The database is down"}}' },
  portalPage: { status: 200, bodyText: PORTAL_PAGE },
  portalJson: { status: 200, bodyText: '{"captive":true}' },
  portalNoContent: { status: 204, bodyText: '' },
  proxyUnauthorized: { status: 401, bodyText: PORTAL_PAGE },
  proxyForbidden: { status: 403, bodyText: '{"error":"blocked"}' },
};
export const FAULTS = [...Object.keys(INTERCEPTED_RESPONSES), 'lostRequest', 'lostResponse', 'slowResponse'];

const createPendingPromise = () => new Promise<never>(() => {});

/** The link between a device and the stand-in. `faults` apply to the next requests, one each. */
export function createNetwork(standIn: StandIn, callServer: StandIn['handleRequest']) {
  const network = {
    /** Unlike the stand-in's switch, it affects only this device. */
    isDisconnected: false,
    faults: [] as (string | undefined)[],
    /** Faults by media path: `lostRequest` or `portalPage`. */
    mediaFaults: new Map<string, string>(),
    requests: [] as StandInRequest[],
    mediaPaths: [] as string[],
    listWriteBodies: () =>
      network.requests
        .filter(({ method, url }) => method !== 'GET' && url !== '/lessons/fingerprints')
        .map(({ bodyText }) => JSON.parse(bodyText)),
    createHttpAdapter,
    fetchMedia,
  };

  async function transmitRequest(request: StandInRequest): Promise<StandInResponse> {
    network.requests.push(request);
    if (network.isDisconnected) throw new Error('network.isDisconnected is true');
    const fault = network.faults.shift();
    if (fault in INTERCEPTED_RESPONSES) return INTERCEPTED_RESPONSES[fault];
    if (fault === 'lostRequest') return createPendingPromise();
    const response = await callServer(request);
    if (fault === 'slowResponse') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return fault === 'lostResponse' ? createPendingPromise() : response;
  }

  function createHttpAdapter(runOperation: RunOperation): AxiosAdapter {
    return async (config) => {
      const request = {
        method: config.method.toUpperCase(),
        url: axios.getUri({ url: config.url, params: config.params }),
        authorization: config.headers.Authorization as string,
        bodyText: config.data,
      };
      const { status, bodyText } = await runOperation(
        () =>
          new Promise<StandInResponse>((resolve, reject) => {
            const timer = setTimeout(
              () => reject(new Error(`timeout of ${config.timeout} ms exceeded`)),
              config.timeout,
            );
            transmitRequest(request)
              .then(resolve, reject)
              .finally(() => clearTimeout(timer));
          }),
      );
      return { status, statusText: '', data: bodyText, headers: {}, config };
    };
  }

  async function fetchMedia(path: string): Promise<string> {
    network.mediaPaths.push(path);
    const fault = network.mediaFaults.get(path);
    if (fault) return fault === 'portalPage' ? PORTAL_PAGE : createPendingPromise();
    if (standIn.switches.isOffline || !standIn.state.media.has(path)) throw new Error(`GET ${path} failed`);
    return standIn.state.media.get(path).toString();
  }

  return network;
}
