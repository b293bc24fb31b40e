import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Request, Response } from 'express';

const compressWithGzip = promisify(gzip);
/** An entry lasts as long as its data: for a lesson's steps, until the catalog is reloaded. */
const compressedBodiesByData = new WeakMap<object, Uint8Array>();

/** Sends `{data}` with an ETag. `data` must be immutable, because it is serialized and compressed only once. */
export async function sendCacheableData(request: Request, response: Response, data: unknown): Promise<void> {
  response.setHeader('Cache-Control', 'private, no-cache').vary('Accept-Encoding');
  if (!(data instanceof Object) || !request.acceptsEncodings('gzip')) return void response.json({ data });

  // The copy releases the rest of zlib's 16 KiB output buffer.
  const body =
    compressedBodiesByData.get(data) ?? new Uint8Array(await compressWithGzip(JSON.stringify({ data })));
  compressedBodiesByData.set(data, body);
  response.type('json').setHeader('Content-Encoding', 'gzip').send(body);
}
