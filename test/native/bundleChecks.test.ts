import { assertBytecodeSize, assertNoDevelopmentSources } from '../../scripts/bundleChecks';

function checkBundleWith(relativePath: string): void {
  assertNoDevelopmentSources(
    ['/home/dev/app/index.js', `/home/dev/app/${relativePath}`],
    '/home/dev/app',
  );
}

describe('assertNoDevelopmentSources', () => {
  it.each(['dev/main.tsx', 'test/fakes/Clock.ts', 'e2e/fixtures.ts', 'src/app/App.test.tsx'])(
    'rejects %s by name',
    relativePath => {
      expect(() => checkBundleWith(relativePath)).toThrow(`development sources: ${relativePath}`);
    },
  );

  it.each(['src/native/deviceLocale.ts', 'node_modules/library/dev/index.js'])(
    'accepts %s',
    relativePath => {
      expect(() => checkBundleWith(relativePath)).not.toThrow();
    },
  );

  it('rejects a source map whose paths are not under the project directory', () => {
    const sourcePaths = ['/index.js', '/test/fakes/Clock.ts'];

    expect(() => assertNoDevelopmentSources(sourcePaths, '/app')).toThrow('entry file index.js');
  });
});

describe('assertBytecodeSize', () => {
  it('accepts exactly 7.5 MB', () => {
    expect(() => assertBytecodeSize(7_500_000)).not.toThrow();
  });

  it('rejects one byte more', () => {
    expect(() => assertBytecodeSize(7_500_001)).toThrow('at most 7500000 bytes, received 7500001');
  });
});
