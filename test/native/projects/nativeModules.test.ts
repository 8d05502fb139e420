import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../../../package.json';
import { findCaptures, listFiles, PROJECT_DIRECTORY, readText } from './projectFiles';

const NATIVE_PACKAGES = Object.keys(dependencies).filter(packageName =>
  readdirSync(path.join(PROJECT_DIRECTORY, 'node_modules', packageName)).includes('android'),
);

function runReactNativeCli(commandArguments: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

describe('autolinking', () => {
  const config = JSON.parse(runReactNativeCli(['config']));

  it.each(NATIVE_PACKAGES)('links %s on both platforms', packageName => {
    expect(config.dependencies[packageName].platforms).toMatchObject({
      android: { sourceDir: expect.any(String) },
      ios: { podspecPath: expect.any(String) },
    });
  });

  it('merges only reviewed permissions from the sources of the libraries', () => {
    const manifests = NATIVE_PACKAGES.flatMap(packageName =>
      listFiles(`node_modules/${packageName}/android`, /src\/main\/AndroidManifest\w*\.xml$/),
    ).map(readText);

    const permissions = findCaptures(manifests.join('\n'), /android\.permission\.(\w+)/g);

    // The release manifest removes WRITE_EXTERNAL_STORAGE.
    expect(permissions.sort()).toEqual([
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each(['"RCT-Folly"', 'AssetsLibrary'])('links the image resizer without %s', name => {
    const { ios } = config.dependencies['@bam.tech/react-native-image-resizer'].platforms;

    expect(readText(ios.podspecPath)).not.toContain(name);
  });
});

describe('codegen', () => {
  let outputDirectory: string;

  beforeAll(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'doselight-codegen-'));
    runReactNativeCli(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);
  });

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  it('generates the dependency provider that AppDelegate imports', () => {
    expect(listFiles(outputDirectory, /RCTAppDependencyProvider\.h$/)).toHaveLength(1);
  });

  it.each([
    ['BiometricEnrollment', ['createKey', 'isKeyValid', 'deleteKey']],
    ['ScreenPrivacy', ['setAppSwitcherHidden']],
  ])('generates the methods that %sModule.kt overrides', (moduleName, expectedMethods) => {
    const javaSpec = listFiles(outputDirectory, new RegExp(`${moduleName}Spec\\.java$`))
      .map(readText)
      .join('');
    const kotlinModule = readText(`android/app/src/main/java/app/doselight/${moduleName}Module.kt`);

    expect(findCaptures(javaSpec, /abstract void (\w+)/g)).toEqual(expectedMethods);
    expect(findCaptures(kotlinModule, /override fun (\w+)/g)).toEqual(
      expect.arrayContaining(expectedMethods),
    );
  });
});
