import type { ServerResponse } from 'node:http';
import path from 'node:path';
import express, { type RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';

/** A generated file has a hash in its name. A run of digits alone is more likely a camera's timestamp. */
const HASHED_NAME_PATTERN = /(^|[.-])(?!\d+[.@])[0-9a-f]{16,}[.@]/;

function setCacheControl(response: ServerResponse, filePath: string): void {
  const isImmutable = HASHED_NAME_PATTERN.test(path.basename(filePath));
  response.setHeader(
    'Cache-Control',
    isImmutable ? 'public, max-age=31536000, immutable' : 'public, no-cache',
  );
}

export function createMediaHandlers(mediaDirectory: string): RequestHandler[] {
  return [
    helmet({
      // An SVG or HTML file among the media must not run scripts on the app's origin.
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: ["'self'", 'data:'], scriptSrc: ["'none'"], styleSrc: ["'unsafe-inline'"] },
      },
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      strictTransportSecurity: false,
    }),
    express.static(mediaDirectory, { index: false, redirect: false, setHeaders: setCacheControl }),
  ];
}

export function createWebAppHandlers(webAppDirectory: string): RequestHandler[] {
  const mediaSources = ["'self'", 'blob:', 'data:', 'https:'];
  return [
    helmet({
      contentSecurityPolicy: {
        directives: {
          imgSrc: mediaSources,
          mediaSrc: mediaSources,
          // The app downloads editors' media with fetch.
          connectSrc: mediaSources,
          fontSrc: ["'self'", 'data:'],
          styleSrc: ["'self'", "'unsafe-inline'"],
          workerSrc: ["'self'"],
          // A school's server may have no TLS.
          upgradeInsecureRequests: null,
        },
      },
      // The TLS proxy sets it.
      strictTransportSecurity: false,
    }),
    expressStaticGzip(webAppDirectory, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: { setHeaders: setCacheControl },
    }),
  ];
}
