// Checks as much of both phone builds as is possible without Xcode or the
// Android SDK: autolinking, codegen, the release bundles and Hermes bytecode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 7_000_000;
const NON_PRODUCTION_PATH_PATTERN =
  /^(dev|e2e|__tests__)\/|^src\/.*\.test\.js$/;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

const projectRoot = path.resolve(import.meta.dirname, '..');
const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sheaf-phone-'));

const resolvePackagePath = (...segments) =>
  path.join(projectRoot, 'node_modules', ...segments);

const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'));

const formatFileSize = file =>
  `${(fs.statSync(file).size / 1e6).toFixed(2)} MB`;

const runCommand = (command, args) =>
  execFileSync(command, args, {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

const runReactNativeScript = (script, args) =>
  runCommand(process.execPath, [
    resolvePackagePath('react-native', script),
    ...args,
  ]);

const checkAutolinking = () => {
  const { dependencies } = JSON.parse(
    runReactNativeScript('cli.js', ['config']),
  );
  const nativePackageNames = Object.keys(
    readJson(path.join(projectRoot, 'package.json')).dependencies,
  ).filter(name =>
    fs.existsSync(resolvePackagePath(name, 'android', 'build.gradle')),
  );
  for (const name of nativePackageNames) {
    for (const platform of PLATFORMS) {
      assert(
        dependencies[name]?.platforms[platform],
        `package ${name} is not autolinked for ${platform}`,
      );
    }
  }
  console.log(`autolinking: ${nativePackageNames.length} native packages`);
};

const checkCodegen = platform => {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${projectRoot}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  const headerCount = fs
    .readdirSync(codegenDirectory, { recursive: true })
    .filter(name => name.endsWith('.h')).length;
  assert(headerCount > 0, `codegen wrote no header for ${platform}`);
  console.log(`${platform}: codegen wrote ${headerCount} headers`);
};

const checkBundle = platform => {
  const bundleFile = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = `${bundleFile}.hbc`;
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
  ]);

  const sources = readJson(sourceMapFile).sources.map(source =>
    path.relative(projectRoot, source),
  );
  assert(sources.includes('index.js'), `${platform} source map lacks index.js`);
  const unexpectedSources = sources.filter(source =>
    NON_PRODUCTION_PATH_PATTERN.test(source),
  );
  assert(
    unexpectedSources.length === 0,
    `${platform} bundle contains ${unexpectedSources.join(', ')}`,
  );

  const { size } = fs.statSync(bundleFile);
  assert(
    size <= MAX_BUNDLE_BYTES,
    `${platform} bundle (${size} bytes) exceeds ${MAX_BUNDLE_BYTES} bytes`,
  );

  runCommand(
    resolvePackagePath(
      'hermes-compiler',
      'hermesc',
      HERMESC_PATHS[process.platform],
    ),
    ['-O', '-w', '-emit-binary', `-out=${bytecodeFile}`, bundleFile],
  );
  console.log(
    `${platform}: bundle ${formatFileSize(bundleFile)}, bytecode ${formatFileSize(bytecodeFile)}`,
  );
};

try {
  checkAutolinking();
  PLATFORMS.forEach(checkCodegen);
  PLATFORMS.forEach(checkBundle);
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
