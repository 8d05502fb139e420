import { TestApp } from '../../../test/support/TestApp';
import { createProfileDraft } from '../../features/profile/profileDraft';
import { findProfile } from '../../features/profile/profileRepository';
import { pickPhoto } from './pickPhoto';
import { saveProfile } from './saveProfile';

const OLD_PHOTO = { kind: 'picked', jpegBase64: 'b2xk' };
const NEW_PHOTO = { kind: 'picked', jpegBase64: 'bmV3' };

let app;

function saveChanges(changes) {
  return saveProfile(app.context, { ...createProfileDraft(findProfile(app.database)), ...changes });
}

beforeEach(async () => {
  app = await TestApp.start();
  await saveChanges({ name: 'Alex Rivera', photo: OLD_PHOTO });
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

it('collapses repeated spaces in the name', async () => {
  await saveChanges({ name: 'Sam   O’Neil' });

  expect(findProfile(app.database).name).toBe('Sam O’Neil');
});

it('stores allergies without a visible character as not given', async () => {
  await saveChanges({ allergies: '\u200b\n' });

  expect(findProfile(app.database).allergies).toBe('');
});

it('reports a photo that cannot be decoded as unavailable', async () => {
  jest.spyOn(app.services.photoPicker, 'pickPhoto').mockRejectedValue(new Error('Unsupported'));
  jest.spyOn(app.services.logger, 'logError').mockImplementation();

  expect(await pickPhoto(app.context, 'library')).toEqual({ status: 'unavailable' });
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
