import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { assertBytecodeSize, assertNoDevelopmentSources } from './bundleChecks';

type Platform = 'ios' | 'android';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const BYTES_PER_MB = 1_000_000;

const HERMESC_EXECUTABLES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executablePath: string, commandArguments: string[]): void {
  execFileSync(executablePath, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Also writes the source map, to `${bundlePath}.map`. */
function writeBundle(platform: Platform, bundlePath: string): void {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    // Metro's cache survives a change of babel.config.js.
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const executable = HERMESC_EXECUTABLES[process.platform];
  if (!executable) {
    throw new Error(`hermesc has no build for the platform ${process.platform}`);
  }
  const hermescPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    executable,
  );
  // The flags of a Gradle release build. -output-source-map moves debug data out of the bytecode.
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  runCommand(hermescPath, [...flags, '-out', bytecodePath, bundlePath]);
}

function buildRelease(platform: Platform): void {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  writeBundle(platform, bundlePath);
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  assertNoDevelopmentSources(sourceMap.sources, PROJECT_DIRECTORY);

  compileBytecode(bundlePath, bytecodePath);
  const byteCount = statSync(bytecodePath).size;
  console.log(`${platform}: ${(byteCount / BYTES_PER_MB).toFixed(2)} MB of Hermes bytecode`);
  assertBytecodeSize(byteCount);
}

buildRelease('ios');
buildRelease('android');
