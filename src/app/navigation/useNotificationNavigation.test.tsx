import { act, screen } from '@testing-library/react-native';

import { buildReadingReminder } from '../../../test/builders/buildReading';
import { pressButton } from '../../../test/support/controls';
import { startLockedApp } from '../../../test/support/lock';
import { submitUnlockForm, suspendApp } from '../../../test/support/lockScreens';
import { pressLastDelivered } from '../../../test/support/notifications';
import { renderApp } from '../../../test/support/renderApp';
import { startAppWithProfile } from '../../../test/support/TestApp';
import { saveReadingReminder } from '../../commands/readings/changeReadingReminders';

let app;

async function deliverReadingNotifications() {
  await saveReadingReminder(
    app.context,
    buildReadingReminder({ kindId: 'weight', times: ['08:00', '14:00'] }),
  );
  await app.advanceTo('02-01 14:00');
}

describe('a reading notification that starts the app', () => {
  beforeEach(async () => {
    app = await startAppWithProfile();
    await deliverReadingNotifications();
    await pressLastDelivered(app, 'open');
    await renderApp(app);
  });

  it('opens the reading editor on its kind', () => {
    expect(screen.getByRole('radio', { name: 'Weight' })).toBeChecked();
  });

  it('opens no second editor for the same kind', async () => {
    await act(() => pressLastDelivered(app, 'open'));

    await pressButton('Back');

    expect(screen.queryByRole('button', { name: 'Save reading' })).toBeNull();
  });
});

describe('a reading notification that is tapped while the app is locked', () => {
  beforeEach(async () => {
    app = await startLockedApp();
    await deliverReadingNotifications();
    await renderApp(app);
    await submitUnlockForm();
    await suspendApp(app, 61);
    await act(() => pressLastDelivered(app, 'open'));
  });

  it('opens no editor behind the lock screen', () => {
    expect(screen.queryByText('Save reading', { includeHiddenElements: true })).toBeNull();
  });

  it('opens the reading editor after the unlock', async () => {
    await submitUnlockForm();

    expect(screen.getByRole('radio', { name: 'Weight' })).toBeChecked();
  });
});
