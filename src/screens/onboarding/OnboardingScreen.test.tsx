import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/controls';
import { renderApp } from '../../../test/support/renderApp';
import { TestApp } from '../../../test/support/TestApp';
import { findProfile } from '../../features/profile/profileRepository';

let app;

async function submitName(name) {
  await userEvent.paste(screen.getByLabelText('Your name'), name);
  await pressButton('Continue');
}

describe('on iOS', () => {
  beforeEach(async () => {
    app = await TestApp.start({ notificationPermission: 'undetermined' });
    await renderApp(app);
  });

  it.each([
    ['  ', 'Enter your name'],
    ['\u200B\u3164', 'Enter your name'],
    ['x'.repeat(61), 'Use at most 60 characters'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    await submitName(name);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it.each(['granted', 'denied'])('opens Today once the permission is %s', async answer => {
    app.services.reminderPermissions.setPromptAnswer(answer);

    await submitName('Alex');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('shows no banner after a grant', async () => {
    await submitName('Alex');

    expect(screen.queryByText(/Reminders are off/)).toBeNull();
  });

  it('shows the banner after a refusal', async () => {
    app.services.reminderPermissions.setPromptAnswer('denied');

    await submitName('Alex');

    expect(screen.getByText('Reminders are off – enable in system settings')).toBeVisible();
  });

  it('saves the profile when the permission request throws', async () => {
    jest
      .spyOn(app.services.reminderPermissions, 'requestNotificationPermission')
      .mockRejectedValue(new Error('no activity'));

    await submitName('Alex');

    expect(findProfile(app.database).name).toBe('Alex');
  });

  it('saves the picked photo', async () => {
    app.services.photoPicker.setNextResult({ status: 'picked', jpegBase64: 'cGhvdG8=' });
    await pressButton('Add a photo');
    await pressButton('Take a photo');

    await submitName('Alex');

    const { photoFileName } = findProfile(app.database);
    expect(await app.services.fileStore.readPhoto(photoFileName)).toBe('cGhvdG8=');
  });
});

describe('on Android without exact alarms', () => {
  beforeEach(async () => {
    app = await TestApp.start({ platform: 'android', notificationPermission: 'undetermined' });
    app.services.reminderPermissions.setStatus({ areExactAlarmsAllowed: false });
    await renderApp(app);
    await submitName('Alex');
  });

  it('opens the system page for exact alarms', async () => {
    await pressButton('Allow exact alarms');

    expect(app.services.systemSettings.openedPages).toEqual(['exactAlarms']);
  });

  it.each(['Allow exact alarms', 'Not now'])('opens Today after "%s"', async buttonName => {
    await pressButton(buttonName);

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });
});
