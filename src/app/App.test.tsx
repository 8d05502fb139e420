import { act, screen, userEvent } from '@testing-library/react-native';

import { addMedicine } from '../../test/support/doses';
import { listPendingTimes, pressLastDelivered } from '../../test/support/notifications';
import { renderApp } from '../../test/support/renderApp';
import { startAppWithProfile } from '../../test/support/TestApp';
import { createAppRuntime } from './createAppRuntime';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

it('opens on Today', async () => {
  await renderApp(app);

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('hides the launch screen once it has started', async () => {
  await renderApp(app);

  expect(app.services.launchScreen.isHidden).toBe(true);
});

it('returns to Today when a notification is tapped', async () => {
  await addMedicine(app);
  await app.advanceTo('02-01 08:00');
  await renderApp(app);
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));

  await act(() => pressLastDelivered(app, 'open'));

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('extends the notifications when midnight passes while it is open', async () => {
  await addMedicine(app);
  await renderApp(app);

  await act(async () => app.setClock('02-02 00:00'));

  expect((await listPendingTimes(app, 'dose')).at(-1)).toBe('02-16 20:00');
});

describe('when the database cannot be opened', () => {
  beforeEach(async () => {
    jest
      .spyOn(app.services.databaseDriver, 'open')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    app.runtime = createAppRuntime(app.services);
    await renderApp(app);
  });

  it('shows an error screen', () => {
    expect(screen.getByRole('heading', { name: 'Doselight can’t open your data' })).toBeVisible();
  });

  it('starts after a successful retry', async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  });
});

describe('when the database is from a newer version', () => {
  beforeEach(async () => {
    app.database.execute('PRAGMA user_version = 99');
    app.runtime = createAppRuntime(app.services);
    await renderApp(app);
  });

  it('asks for an update', () => {
    expect(screen.getByRole('heading', { name: 'Update Doselight to continue' })).toBeVisible();
  });

  it('leaves the schema version unchanged', () => {
    expect(app.database.execute('PRAGMA user_version')).toEqual([{ user_version: 99 }]);
  });
});

it('shows an error screen when rendering throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  app.database.execute('DROP TABLE profile');

  await renderApp(app);

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
});
