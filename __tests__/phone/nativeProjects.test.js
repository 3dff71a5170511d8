import fs from 'node:fs';
import path from 'node:path';
import { transformSync } from '@babel/core';
import { version } from '../../package.json';
import { fonts } from '../../src/theme';
import { lightColors } from '../../src/theme/colors';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

const readProjectFile = file =>
  fs.readFileSync(path.join(PROJECT_ROOT, file), 'utf8');

const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const infoPlist = readProjectFile('ios/Sheaf/Info.plist');
const xcodeProject = readProjectFile('ios/Sheaf.xcodeproj/project.pbxproj');

test('both projects register the URL scheme', () => {
  expect(manifest).toContain('android:scheme="sheaf"');
  expect(infoPlist).toMatch(
    /CFBundleURLSchemes<\/key>\s*<array>\s*<string>sheaf</,
  );
});

test.each(Object.values(fonts))('the iOS project bundles font %s', font => {
  expect(infoPlist).toContain(`<string>${font}.ttf</string>`);
  expect(xcodeProject).toContain(`${font}.ttf in Resources`);
});

test('the iOS version equals that of package.json', () => {
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});

test.each(['headerStart', 'headerEnd', 'primary', 'logo'])(
  'the Android resources have theme colour %s',
  name => {
    expect(
      readProjectFile('android/app/src/main/res/values/colors.xml'),
    ).toContain(lightColors[name]);
  },
);

describe('build settings', () => {
  const compileImport = (variableName, file) => {
    jest.replaceProperty(process, 'env', {
      ...process.env,
      API_BASE_URL: 'https://sheaf.test',
    });
    return transformSync(
      `import { ${variableName} } from '@env'; start(${variableName});`,
      {
        cwd: PROJECT_ROOT,
        filename: file,
      },
    ).code;
  };

  test('are inlined into index.js only', () => {
    expect(compileImport('API_BASE_URL', 'index.js')).toContain(
      'https://sheaf.test',
    );
    expect(compileImport('API_BASE_URL', 'App.js')).not.toContain(
      'https://sheaf.test',
    );
  });

  test('exclude the server’s secrets', () => {
    expect(() => compileImport('JWT_SECRET', 'index.js')).toThrow(
      'not present in allowlist',
    );
  });
});
