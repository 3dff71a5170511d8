// Generates the app's zod schemas and JSDoc types from the OpenAPI file.
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createClient } from '@hey-api/openapi-ts';
import prettier from 'prettier';

const OUTPUT_DIRECTORY = 'src/api/generated';
const OUTPUT_FILE_NAMES = {
  'zod.gen.ts': 'schemas.js',
  'types.gen.ts': 'types.d.ts',
};

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'sheaf-api-'));

await createClient({
  input: './server/api/openapi.yaml',
  output: temporaryDirectory,
  logs: { level: 'silent', file: false },
  plugins: [
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true }, requests: false, responses: false },
  ],
});

for (const [sourceName, outputName] of Object.entries(OUTPUT_FILE_NAMES)) {
  const filepath = path.join(OUTPUT_DIRECTORY, outputName);
  const source = await readFile(
    path.join(temporaryDirectory, sourceName),
    'utf8',
  );
  const options = await prettier.resolveConfig(filepath);
  await writeFile(
    filepath,
    await prettier.format(source, { ...options, filepath }),
  );
}

await rm(temporaryDirectory, { recursive: true });
