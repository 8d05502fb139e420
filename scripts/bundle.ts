import { execFile, execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { assertBytecodeSize, assertNoDevelopmentSources } from './bundleChecks';

const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const BYTES_PER_MB = 1_000_000;

const HERMESC_EXECUTABLES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getOutputPath(platform: Platform, fileName: string): string {
  return path.join(PROJECT_DIRECTORY, 'dist', platform, fileName);
}

function writeBundle(platform: Platform): void {
  const bundlePath = getOutputPath(platform, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const outputDirectory = path.dirname(bundlePath);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const commandArguments = [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in Gradle's and Xcode's builds for Hermes.
    '--minify=false',
    // Metro's cache survives a change of babel.config.js.
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ];
  execFileSync(process.execPath, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  assertNoDevelopmentSources(sourceMap.sources, PROJECT_DIRECTORY);
}

function getHermescPath(): string {
  const executable = HERMESC_EXECUTABLES[process.platform];
  if (!executable) {
    throw new Error(`hermesc has no build for the platform ${process.platform}`);
  }
  return path.join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', executable);
}

async function compileBytecode(platform: Platform): Promise<void> {
  const bundlePath = getOutputPath(platform, 'index.bundle');
  const bytecodePath = getOutputPath(platform, 'index.hbc');
  // The flags of a Gradle release build. -output-source-map moves debug data out of the bytecode.
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  await promisify(execFile)(getHermescPath(), [...flags, '-out', bytecodePath, bundlePath]);

  const byteCount = statSync(bytecodePath).size;
  console.log(`${platform}: ${(byteCount / BYTES_PER_MB).toFixed(2)} MB of Hermes bytecode`);
  assertBytecodeSize(byteCount);
}

// Metro uses every core, and hermesc one. A rejection ends the process with exit code 1.
PLATFORMS.forEach(writeBundle);
void Promise.all(PLATFORMS.map(compileBytecode));
