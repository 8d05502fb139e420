import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/controls';
import { addMedicine } from '../../../test/support/doses';
import { listPendingTimes } from '../../../test/support/notifications';
import { renderApp } from '../../../test/support/renderApp';
import { startAppWithProfile } from '../../../test/support/TestApp';
import { getSettings } from '../../features/settings/settingsRepository';

const OFFER_TITLE = 'Want a second reminder?';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
  await addMedicine(app);
  await app.advanceTo('02-01 10:01');
});

it('schedules follow-ups when accepted', async () => {
  await renderApp(app);

  await pressButton('Turn on');

  expect(await listPendingTimes(app, 'followUp')).toContain('02-01 20:10');
});

it.each([
  ['Turn on', 3],
  ['No thanks', 0],
])('stores the answer "%s"', async (buttonName, followUpCount) => {
  await renderApp(app);

  await pressButton(buttonName);

  expect(getSettings(app.database)).toMatchObject({ hasOfferedFollowUps: true, followUpCount });
});

it('does not return at the next missed dose once declined', async () => {
  await renderApp(app);
  await pressButton('No thanks');

  await act(() => app.openAt('02-01 22:01'));

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('is hidden while notifications are off', async () => {
  app.services.reminderPermissions.setStatus({ areNotificationsAllowed: false });

  await renderApp(app);

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});
