import { applyFilePatch, createFilePatch, findChangedOffsets } from './filePatch';

function buildFile(pageValues) {
  return Uint8Array.from(pageValues.flatMap(value => Array(4096).fill(value)));
}

it('finds only the pages that changed', () => {
  const offsets = findChangedOffsets(buildFile([1, 2, 3]), buildFile([1, 9, 3]));

  expect(offsets).toEqual([4096]);
});

it.each([
  ['an edited', [1, 255, 3]],
  ['a longer', [1, 2, 3, 4]],
  ['a shorter', [1]],
])('restores %s file from its patch', (_description, pageValues) => {
  const base = buildFile([1, 2, 3]);
  const file = buildFile(pageValues);
  const patch = createFilePatch(file, findChangedOffsets(base, file));

  const restoredFile = applyFilePatch(base, patch);

  expect(restoredFile).toEqual(file);
});
