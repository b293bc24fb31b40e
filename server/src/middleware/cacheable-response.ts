import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Request, Response } from 'express';

const compressWithGzip = promisify(gzip);

/** Sends `{data}` with an ETag, compressed if the client accepts it. */
export async function sendCacheableData(request: Request, response: Response, data: unknown): Promise<void> {
  response.setHeader('Cache-Control', 'private, no-cache').vary('Accept-Encoding');
  if (!request.acceptsEncodings('gzip')) return void response.json({ data });
  const body = await compressWithGzip(JSON.stringify({ data }));
  response.type('json').setHeader('Content-Encoding', 'gzip').send(body);
}
