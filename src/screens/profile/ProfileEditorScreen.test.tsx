import { screen, userEvent } from '@testing-library/react-native';

import { fillField, pickValue, pressButton } from '../../../test/support/controls';
import { renderTab } from '../../../test/support/renderApp';
import { startAppWithProfile } from '../../../test/support/TestApp';
import { findProfile } from '../../features/profile/profileRepository';

const PICKED_PHOTO = { status: 'picked', jpegBase64: 'cGhvdG8=' };

let app;

async function selectPhotoSource(buttonName, pickResult) {
  app.services.photoPicker.setNextResult(pickResult);
  await pressButton('Add a photo');
  await pressButton(buttonName);
}

beforeEach(async () => {
  app = await startAppWithProfile();
  await renderTab(app, 'Settings');
  await pressButton('Profile, Alex Rivera');
});

it('shows the saved name in Settings', async () => {
  await userEvent.paste(screen.getByLabelText('Your name'), 'Sam Lee');

  await pressButton('Save profile');

  expect(screen.getByRole('button', { name: 'Profile, Sam Lee' })).toBeVisible();
});

it('saves a birth date', async () => {
  await pickValue('Date of birth', '1951-03-04');

  await pressButton('Save profile');

  expect(findProfile(app.database).birthDate).toBe('1951-03-04');
});

it('saves trimmed allergies', async () => {
  await fillField('Allergies', ' penicillin ');

  await pressButton('Save profile');

  expect(findProfile(app.database).allergies).toBe('penicillin');
});

it('refuses allergies of more than 200 characters', async () => {
  await fillField('Allergies', 'a'.repeat(201));

  await pressButton('Save profile');

  expect(screen.getByText('Use at most 200 characters')).toBeVisible();
});

it.each([
  ['Take a photo', 'camera'],
  ['Choose from library', 'library'],
])('on "%s" opens the %s', async (buttonName, expectedSource) => {
  await selectPhotoSource(buttonName, PICKED_PHOTO);

  expect(app.services.photoPicker.requestedSources).toEqual([expectedSource]);
});

it('asks before discarding a picked photo', async () => {
  await selectPhotoSource('Take a photo', PICKED_PHOTO);

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

it('keeps the picked photo in the form after a failed save', async () => {
  jest.spyOn(app.services.fileStore, 'writePhoto').mockRejectedValue(new Error('disk full'));
  await selectPhotoSource('Take a photo', PICKED_PHOTO);

  await pressButton('Save profile');

  expect(screen.getByRole('button', { name: 'Change photo' })).toBeVisible();
});

it.each([
  ['Take a photo', 'denied', /Camera access is off/],
  ['Choose from library', 'denied', /Photo access is off/],
  ['Take a photo', 'unavailable', /The camera isn’t available/],
])('explains that "%s" is %s', async (buttonName, status, expectedMessage) => {
  await selectPhotoSource(buttonName, { status });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('links to the system settings after access is denied', async () => {
  await selectPhotoSource('Take a photo', { status: 'denied' });

  await pressButton('Open settings');

  expect(app.services.systemSettings.openedPages).toEqual(['app']);
});
