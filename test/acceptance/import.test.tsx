import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, selectOption } from '../support/controls';
import { buildFile } from '../support/import';
import { renderTab } from '../support/renderApp';
import { startAppWithProfile } from '../support/TestApp';

async function reviewFileFromHealth(lines) {
  const app = await startAppWithProfile();
  await renderTab(app, 'Health');
  await pressButton('Import readings');
  app.services.fileDialogs.setNextFile(buildFile(lines));
  await pressButton('Choose file');
  await screen.findByRole('button', { name: 'Choose another file' });
}

it('imports with the answers to its questions', async () => {
  await reviewFileFromHealth(['date,weight', '03/04/2026,176', '05/04/2026,175']);
  await pressControl('radio', 'Month first');
  await pressControl('radio', 'lb');

  await pressButton('Import 2 readings');

  expect(await screen.findByRole('heading', { name: /May 4, 2026/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Weight, 79\.8 kg/ })).toBeOnTheScreen();
});

it('imports a file without headers once its columns are assigned', async () => {
  await reviewFileFromHealth(['14/12/2026,142,88']);
  await selectOption(/^Column 2/, 'Systolic');
  await selectOption(/^Column 3/, 'Diastolic');

  await pressButton('Import 1 reading');

  expect(
    await screen.findByRole('button', { name: /^Blood pressure, 142\/88 mmHg/ }),
  ).toBeOnTheScreen();
});

it('undoes an import from its toast', async () => {
  await reviewFileFromHealth(['Date,BP', '2027-01-20 07:00,120/80']);
  await pressButton('Import 1 reading');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Import readings' })).toBeOnTheScreen();
});
