import { writeFile } from 'node:fs/promises';
import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import ts from 'typescript';

const inputUrl = new URL('../server/openapi.json', import.meta.url);
const outputUrl = new URL('../src/services/api/schema.d.ts', import.meta.url);

// FastAPI marks an upload with contentMediaType, which would otherwise generate `string`.
const transform = schema =>
  schema.contentMediaType === undefined
    ? undefined
    : ts.factory.createTypeReferenceNode('UploadPart');

const nodes = await openapiTS(inputUrl, {
  transform,
  inject: "import type { UploadPart } from '../platform';",
  // A request field with a default stays optional.
  defaultNonNullable: false,
});
await writeFile(outputUrl, COMMENT_HEADER + astToString(nodes));
