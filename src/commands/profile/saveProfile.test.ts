import { TestApp } from '../../../test/support/TestApp';
import { createProfileDraft } from '../../features/profile/profileDraft';
import { findProfile } from '../../features/profile/profileRepository';
import { saveProfile } from './saveProfile';

const OLD_PHOTO = { kind: 'picked', jpegBase64: 'b2xk' };
const NEW_PHOTO = { kind: 'picked', jpegBase64: 'bmV3' };

let app;

function saveChanges(changes) {
  return saveProfile(app.context, { ...createProfileDraft(findProfile(app.database)), ...changes });
}

function readProfilePhoto() {
  return app.services.fileStore.readPhoto(findProfile(app.database).photoFileName);
}

function failFileStoreCall(methodName) {
  jest.spyOn(app.services.fileStore, methodName).mockRejectedValue(new Error('disk full'));
}

function failRowInsert() {
  app.database.execute(
    "CREATE TRIGGER fail_insert BEFORE INSERT ON profile BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
}

beforeEach(async () => {
  app = await TestApp.start();
  await saveProfile(app.context, { name: 'Alex Rivera', photo: OLD_PHOTO });
});

it('changes only the name on a rename', async () => {
  const previousProfile = findProfile(app.database);
  app.setClock('02-02 09:00');

  await saveChanges({ name: 'Sam O’Neil' });

  expect(findProfile(app.database)).toEqual({ ...previousProfile, name: 'Sam O’Neil' });
});

it('trims the name', async () => {
  await saveChanges({ name: '  Sam ' });

  expect(findProfile(app.database).name).toBe('Sam');
});

it.each([
  ['', 'empty'],
  [' \u00a0 ', 'empty'],
  ['x'.repeat(61), 'tooLong'],
])('rejects the name "%s" as %s', async (name, expectedError) => {
  await expect(saveChanges({ name })).rejects.toThrow(`draft.name is invalid: ${expectedError}`);
});

it('stores a new photo under a new file name', async () => {
  const previousFileName = findProfile(app.database).photoFileName;

  await saveChanges({ photo: NEW_PHOTO });

  expect(findProfile(app.database).photoFileName).not.toBe(previousFileName);
});

it('deletes the file of a replaced photo', async () => {
  await saveChanges({ photo: NEW_PHOTO });

  expect(app.services.fileStore.listPhotos()).toEqual([findProfile(app.database).photoFileName]);
});

it('deletes the file of a removed photo', async () => {
  await saveChanges({ photo: null });

  expect(app.services.fileStore.listPhotos()).toEqual([]);
});

it('saves the new photo when the old file cannot be deleted', async () => {
  failFileStoreCall('deletePhotosExcept');

  await saveChanges({ photo: NEW_PHOTO });

  expect(await readProfilePhoto()).toBe('bmV3');
});

describe.each([
  ['file', () => failFileStoreCall('writePhoto')],
  ['row', failRowInsert],
])('when the %s cannot be written', (_target, injectFailure) => {
  beforeEach(() => injectFailure());

  it('keeps the old photo', async () => {
    await expect(saveChanges({ photo: NEW_PHOTO })).rejects.toThrow('disk full');

    expect(await readProfilePhoto()).toBe('b2xk');
  });

  it('leaves no unreferenced file', async () => {
    await expect(saveChanges({ photo: NEW_PHOTO })).rejects.toThrow('disk full');

    expect(app.services.fileStore.listPhotos()).toHaveLength(1);
  });
});
