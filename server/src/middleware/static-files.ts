import type { ServerResponse } from 'node:http';
import { isImmutableMedia } from '@sunbula/core';
import express, { type RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';

const HASHED_ASSET_PATTERN = /[.-][0-9a-f]{32}[.@][^\\/]*$/;

function createCacheControlSetter(isImmutable: (filePath: string) => boolean) {
  return (response: ServerResponse, filePath: string): void => {
    response.setHeader(
      'Cache-Control',
      isImmutable(filePath) ? 'public, max-age=31536000, immutable' : 'public, no-cache',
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
      setHeaders: createCacheControlSetter(isImmutableMedia),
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
      serveStatic: {
        setHeaders: createCacheControlSetter((filePath) => HASHED_ASSET_PATTERN.test(filePath)),
      },
    }),
  ];
}
