import { writeFile } from 'node:fs/promises';

import { createOpenApiDocument } from './openapi-document';

const outputUrl = new URL('../../docs/openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`);
