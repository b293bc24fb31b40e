import type { ServerResponse } from 'node:http';
import express, { type RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';

/** The content tools name a file by a hash. An editor's file can be replaced under the same name. */
const GENERATED_MEDIA_PATTERN =
  /\/(audio|images|pages|videos)\/[0-9a-f]{12}\.\w+$|\/textbooks\/.+\/[0-9a-f]{16}\//;
const HASHED_ASSET_PATTERN = /[.-][0-9a-f]{32}[.@][^\\/]*$/;

function createCacheControlSetter(immutablePathPattern: RegExp) {
  return (response: ServerResponse, filePath: string): void => {
    const isImmutable = immutablePathPattern.test(filePath);
    response.setHeader(
      'Cache-Control',
      isImmutable ? 'public, max-age=31536000, immutable' : 'public, no-cache',
    );
  };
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
    express.static(mediaDirectory, {
      index: false,
      redirect: false,
      setHeaders: createCacheControlSetter(GENERATED_MEDIA_PATTERN),
    }),
  ];
}

export function createWebAppHandlers(webAppDirectory: string): RequestHandler[] {
  const mediaSources = ["'self'", 'blob:', 'data:', 'http:', 'https:'];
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
      serveStatic: { setHeaders: createCacheControlSetter(HASHED_ASSET_PATTERN) },
    }),
  ];
}
