import { screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';

import { pressButton, pressControl } from '../support/controls';
import { renderTab, restartApp } from '../support/renderApp';
import { startAppWithProfile } from '../support/TestApp';

const PROFILE_BUTTON_NAME = 'Profile, Alex Rivera';

function getProfileButton() {
  return screen.getByRole('button', { name: PROFILE_BUTTON_NAME });
}

async function savePhotoChange(actionName) {
  await pressButton(PROFILE_BUTTON_NAME);
  await pressButton(/Add a photo|Change photo/);
  await pressButton(actionName);
  await pressButton('Save profile');
}

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
  app.services.photoPicker.setNextResult({ status: 'picked', jpegBase64: 'cGhvdG8=' });
  await renderTab(app, 'Settings');
  await savePhotoChange('Choose from library');
});

it('keeps the picked photo after a restart', async () => {
  await restartApp(app);
  await pressControl('tab', 'Settings');

  // The photo is decorative, so it has no role to query.
  expect(getProfileButton().findByType(Image).props.source).toEqual({
    uri: 'data:image/jpeg;base64,cGhvdG8=',
  });
});

it('shows the initials again after the photo is removed', async () => {
  await savePhotoChange('Remove photo');

  expect(
    within(getProfileButton()).getByText('AR', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
