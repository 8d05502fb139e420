import { act, screen } from '@testing-library/react-native';

import { saveReading } from '../../src/commands/readings/saveReading';
import { addDays } from '../../src/shared/time/localDate';
import { buildReading } from '../builders/buildReading';
import { pickValue, pressButton, pressControl } from '../support/controls';
import { addMedicine, takeDose } from '../support/doses';
import { pressLastDelivered } from '../support/notifications';
import { insertReadings } from '../support/readings';
import { renderTab, startAppWithProfile } from '../support/renderApp';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

async function openInsights(...optionNames) {
  await renderTab(app, 'Insights');
  for (const name of optionNames) {
    await pressControl('radio', name);
  }
}

describe('after a dose is taken from its notification', () => {
  beforeEach(async () => {
    await addMedicine(app);
    await app.advanceTo('02-01 08:00');
    await pressLastDelivered(app, 'taken');
    await openInsights();
  });

  it('counts the dose', async () => {
    expect(await screen.findByText('1 of 2 taken')).toBeOnTheScreen();
  });

  it('leaves the pending dose out of the adherence', () => {
    expect(screen.getByText('Adherence 100% so far')).toBeOnTheScreen();
  });
});

it('shows no percentage while every dose is pending', async () => {
  await addMedicine(app);

  await openInsights('By category');

  expect(await screen.findByText('No doses yet')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

it('explains why a day of pending doses has no adherence', async () => {
  await addMedicine(app);

  await openInsights();

  expect(await screen.findByText('Adherence: no doses yet to count')).toBeOnTheScreen();
});

it('charts 7 nights as 7 points with an average of 7.5 h', async () => {
  app.setClock('03-15 12:00');
  [420, 450, 480, 390, 360, 510, 540].forEach((value1, index) =>
    insertReadings(app, {
      kindId: 'sleep',
      value1,
      localDate: addDays('2027-03-09', index),
    }),
  );

  await openInsights('By category', 'Sleep', '7 days');

  expect(await screen.findAllByTestId('chartPoint')).toHaveLength(7);
  expect(screen.getByLabelText('Average, 7.5 h')).toBeOnTheScreen();
});

it('keeps the adherence bars under the empty state of a single reading', async () => {
  await addMedicine(app);
  await takeDose(app, '02-01 08:00');
  insertReadings(app, {});

  await openInsights('By category');

  expect(await screen.findByText('Not enough data – log at least 2 readings')).toBeOnTheScreen();
  expect(screen.getByLabelText('Adherence bar chart: 100%, 1 of 1 taken')).toBeOnTheScreen();
});

it('includes a reading that is saved while it is open', async () => {
  insertReadings(app, {});
  await openInsights('By category');

  await act(() => saveReading(app.context, buildReading({ id: null, value1: 140, value2: 90 })));

  expect(await screen.findByLabelText('Average, 130/85')).toBeOnTheScreen();
});

it('lists the readings of the day chosen in the week strip', async () => {
  insertReadings(app, { localDate: '2027-01-31', value1: 133 });

  await openInsights(/^Sunday, January 31/);

  expect(await screen.findByText('133/80 mmHg')).toBeOnTheScreen();
});

describe("the doctor's report", () => {
  async function openReport() {
    await openInsights();
    await pressButton('Doctor’s report');
  }

  it.each([
    ['en-US', 'Letter'],
    ['en-GB', 'A4'],
  ])('uses the paper size of %s', async (locale, paperSize) => {
    app = await startAppWithProfile({ locale });
    await openReport();

    await pressButton('Save PDF');

    expect(app.services.pdfExporter.savedDocuments).toMatchObject([{ paperSize }]);
  });

  it('moves its start to an end date chosen before it', async () => {
    await openReport();
    await pickValue('To', '2026-12-01');

    await pressButton('Save PDF');

    expect(app.services.pdfExporter.savedDocuments[0].html).toContain('Dec 1, 2026 – Dec 1, 2026');
  });

  it('confirms nothing after a cancelled save dialog', async () => {
    app.services.pdfExporter.cancelNextSave();
    await openReport();

    await pressButton('Save PDF');

    expect(screen.queryByText('Report saved')).toBeNull();
  });
});
