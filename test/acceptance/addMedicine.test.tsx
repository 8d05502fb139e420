import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../support/controls';
import { enterNewMedicine } from '../support/enterNewMedicine';
import { listPendingTimes } from '../support/notifications';
import { startAppWithProfile } from '../support/TestApp';

describe('after adding Metformin 500 mg, daily at 08:00 and 20:00', () => {
  let app;

  beforeEach(async () => {
    app = await startAppWithProfile();
    await enterNewMedicine(app);
    await pressControl('radio', 'Twice');
    await pressButton('Save medicine');
  });

  it('lists two doses on Today', async () => {
    await pressControl('tab', 'Today');

    expect(screen.getAllByRole('button', { name: /^Skip: Metformin/ })).toHaveLength(2);
  });

  it('has two notifications pending for today', async () => {
    const times = await listPendingTimes(app, 'dose');

    expect(times.filter(time => time.startsWith('02-01'))).toEqual(['02-01 08:00', '02-01 20:00']);
  });
});
