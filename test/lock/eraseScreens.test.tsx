import { screen } from '@testing-library/react-native';

import { findProfile } from '../../src/features/profile/profileRepository';
import { pressButton } from '../support/controls';
import { startLockedApp } from '../support/lock';
import { renderApp } from '../support/renderApp';

let app;

beforeEach(async () => {
  app = await startLockedApp();
  await renderApp(app);
  await pressButton('Forgot password?');
  await pressButton('Erase all data');
});

it('keeps the data when the second confirmation is declined', async () => {
  await pressButton('Keep my data');

  expect(findProfile(app.database)).toMatchObject({ name: 'Alex Rivera' });
});

it('returns to the first launch after the second confirmation', async () => {
  await pressButton('Erase everything');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('');
});

it('returns to the first launch although the keychain keeps failing', async () => {
  jest.spyOn(app.services.keychain, 'deletePasswordRecord').mockRejectedValue(new Error('EIO'));

  await pressButton('Erase everything');

  expect(screen.getByLabelText('Your name')).toBeVisible();
});

it('says that nothing was erased when the erase cannot start', async () => {
  jest.spyOn(app.services.databaseDriver, 'open').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Erase everything');

  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was erased/);
});

describe('when a step fails', () => {
  beforeEach(async () => {
    jest
      .spyOn(app.services.fileStore, 'deletePhotosExcept')
      .mockRejectedValueOnce(new Error('EIO'));
    await pressButton('Erase everything');
  });

  it('says that the erase is unfinished', () => {
    expect(screen.getByRole('heading', { name: 'Erasing isn’t finished' })).toBeVisible();
  });

  it('returns to the first launch after a retry', async () => {
    await pressButton('Try again');

    expect(screen.getByLabelText('Your name')).toBeVisible();
  });
});
