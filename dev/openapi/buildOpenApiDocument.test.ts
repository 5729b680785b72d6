import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { buildOpenApiDocument, OPENAPI_DOCUMENT_URL } from './buildOpenApiDocument';

test('docs/openapi.json is the output of `npm run build:openapi`', async () => {
    const committedDocument = JSON.parse(await readFile(OPENAPI_DOCUMENT_URL, 'utf8'));

    expect(committedDocument).toEqual(await buildOpenApiDocument());
});
