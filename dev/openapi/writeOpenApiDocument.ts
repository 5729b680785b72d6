import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument, OPENAPI_DOCUMENT_URL } from './buildOpenApiDocument';

await writeFile(OPENAPI_DOCUMENT_URL, JSON.stringify(await buildOpenApiDocument()));
