import { act, screen } from '@testing-library/react-native';

import { buildReadingReminder } from '../../../test/builders/buildReading';
import { pressButton } from '../../../test/support/controls';
import { pressLastDelivered } from '../../../test/support/notifications';
import { renderApp, startAppWithProfile } from '../../../test/support/renderApp';
import { saveReadingReminder } from '../../commands/readings/changeReadingReminders';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
  await saveReadingReminder(
    app.context,
    buildReadingReminder({ kindId: 'weight', times: ['08:00', '14:00'] }),
  );
  await app.advanceTo('02-01 14:00');
  await pressLastDelivered(app, 'open');
  await renderApp(app);
});

it('opens the reading editor on the kind of a tapped notification', () => {
  expect(screen.getByRole('radio', { name: 'Weight' })).toBeChecked();
});

it('opens no second editor for the same kind', async () => {
  await act(() => pressLastDelivered(app, 'open'));

  await pressButton('Back');

  expect(screen.queryByRole('button', { name: 'Save reading' })).toBeNull();
});
