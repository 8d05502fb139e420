import { screen } from '@testing-library/react-native';

import { doubleTapButton, pressButton, pressControl } from '../support/controls';
import { buildFile, importFile, listStoredSummaries } from '../support/import';
import { renderTab } from '../support/renderApp';
import { startAppWithProfile } from '../support/TestApp';

const PRESSURE_LINES = ['Date,BP', '2027-01-20 07:00,120/80'];

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

async function openImport() {
  await renderTab(app, 'Settings');
  await pressButton(/Backup and export/);
  await pressButton(/^Import readings/);
}

async function chooseFile(lines, buttonName = 'Choose file') {
  app.services.fileDialogs.setNextFile(buildFile(lines));
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Choose another file' });
}

it('preselects no answer', async () => {
  await openImport();

  await chooseFile(['date,weight', '03/04/2026,176']);

  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(4);
});

it('imports nothing while a question is unanswered', async () => {
  await openImport();
  await chooseFile(['date,weight', '03/04/2026,176']);

  await pressControl('radio', 'Month first');

  expect(await screen.findByRole('button', { name: 'Import readings' })).toBeDisabled();
});

it('asks again for the next file', async () => {
  await openImport();
  await chooseFile(['date,weight', '2026-03-04,176']);
  await pressControl('radio', 'lb');

  await chooseFile(['date,weight', '2026-03-05,80'], 'Choose another file');

  await screen.findByText('The file has 80, with no unit.');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('imports once on a double tap', async () => {
  await openImport();
  await chooseFile(PRESSURE_LINES);

  await doubleTapButton('Import 1 reading');

  await screen.findByText('1 reading imported');
  expect(listStoredSummaries(app)).toHaveLength(1);
});

it('offers the import again after a failed write', async () => {
  await openImport();
  await chooseFile(PRESSURE_LINES);
  app.database.execute(
    "CREATE TRIGGER fail BEFORE INSERT ON readings BEGIN SELECT RAISE(ABORT, 'full'); END",
  );

  await pressButton('Import 1 reading');

  await screen.findByText(/That didn’t work/);
  expect(
    await screen.findByRole('button', { name: 'Import 1 reading', disabled: false }),
  ).toBeOnTheScreen();
});

it('undoes a past import after a confirmation', async () => {
  await importFile(app, PRESSURE_LINES);
  await openImport();

  await pressButton('Undo import of export.csv');
  await pressButton('Delete imported readings');

  await screen.findByText('Import undone');
  expect(listStoredSummaries(app)).toEqual([]);
});

describe('after six imports', () => {
  beforeEach(async () => {
    for (const day of [11, 12, 13, 14, 15, 16]) {
      await importFile(app, buildFile(['Date,BP', `2027-01-${day},120/80`], `${day}.csv`));
    }
    await openImport();
  });

  it('lists the five newest files', () => {
    const fileNames = screen.getAllByText(/\.csv$/).map(element => element.props.children);

    expect(fileNames).toEqual(['16.csv', '15.csv', '14.csv', '13.csv', '12.csv']);
  });

  it('lists the oldest file on request', async () => {
    await pressButton('Show more');

    expect(await screen.findByText('11.csv')).toBeOnTheScreen();
  });
});
