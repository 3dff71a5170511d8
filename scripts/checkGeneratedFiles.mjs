// Fails if `npm run generate` changes a generated file.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_FILES = [
  'server/internal/oapi/models.gen.go',
  'server/internal/oapi/client/client.gen.go',
  'server/internal/oapi/ginserver/ginserver.gen.go',
  'src/api/generated/schemas.js',
  'src/api/generated/types.d.ts',
];

const previousContents = GENERATED_FILES.map(file => readFileSync(file));
execSync('npm run --silent generate', { stdio: 'inherit' });
const outdatedFiles = GENERATED_FILES.filter(
  (file, index) => !readFileSync(file).equals(previousContents[index]),
);

if (outdatedFiles.length > 0) {
  console.error(
    `Regenerated outdated files; commit them: ${outdatedFiles.join(', ')}`,
  );
  process.exit(1);
}
