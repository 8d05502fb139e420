import path from 'node:path';

const MAX_BYTECODE_BYTES = 7_500_000;

const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|e2e|benchmarks)[\\/]|^src[\\/].*\.test\.tsx?$/;

/** `sourcePaths` are the `sources` of a bundle's source map. */
export function assertNoDevelopmentSources(sourcePaths: string[], projectDirectory: string): void {
  const relativePaths = sourcePaths.map(sourcePath => path.relative(projectDirectory, sourcePath));
  // Without this, a change in Metro's path format would make the check below pass for any bundle.
  if (!relativePaths.includes('index.js')) {
    throw new Error(`sourcePaths must include the entry file index.js of ${projectDirectory}`);
  }
  const developmentPaths = relativePaths.filter(relativePath =>
    DEVELOPMENT_SOURCE_PATTERN.test(relativePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`The bundle contains development sources: ${developmentPaths.join(', ')}`);
  }
}

export function assertBytecodeSize(byteCount: number): void {
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new RangeError(
      `The bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${byteCount}`,
    );
  }
}
