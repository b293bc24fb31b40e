import { expect, test } from 'vitest';
import { createOpenApiDocument } from './document';

test('docs/openapi.json is current; `npm run docs:openapi` regenerates it', async () => {
  const text = `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`;
  await expect(text).toMatchFileSnapshot('../../../docs/openapi.json');
});
