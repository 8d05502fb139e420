import { screen } from '@testing-library/react-native';

import { seedScenario } from '../../dev/scenarios/seedScenario';
import { pickValue, pressButton, pressControl } from '../support/controls';
import { getPrintedText, listPrintedRows } from '../support/printedDocument';
import { insertReadings } from '../support/readings';
import { renderTab } from '../support/renderApp';
import { startAppWithProfile, TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

async function openReport() {
  await renderTab(app, 'Insights');
  await pressButton('Doctor’s report');
}

function getReportHtml() {
  return app.services.pdfExporter.savedDocuments[0].html;
}

async function startScenario(scenarioName) {
  app = await TestApp.start({ now: '2027-02-01T07:50:00-05:00' });
  await seedScenario(app.context, scenarioName);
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

  expect(getPrintedText(getReportHtml())).toContain('Period: Dec 1, 2026 Medicines');
});

it('ends on the date of a reading from before a flight west across midnight', async () => {
  app.setClock('02-01 12:00');
  insertReadings(app, { localDate: '2027-02-02', localTime: '00:30', timeZone: 'Asia/Tokyo' });
  await openReport();

  await pressButton('Save PDF');

  expect(getPrintedText(getReportHtml())).toContain('Jan 4, 2027 – Feb 2, 2027');
});

it('confirms nothing after a cancelled save dialog', async () => {
  app.services.pdfExporter.cancelNextSave();
  await openReport();

  await pressButton('Save PDF');

  expect(screen.queryByText('Report saved')).toBeNull();
});

describe('with the demo data, for 90 days', () => {
  beforeEach(async () => {
    await startScenario('demo');
    await openReport();
    await pressControl('radio', '90 days');
    await pressButton('Save PDF');
  });

  it('names the chosen period', () => {
    expect(getPrintedText(getReportHtml())).toContain('Period: Nov 4, 2026 – Feb 1, 2027');
  });

  it('marks the medicine changes in five charts', () => {
    const figures = getReportHtml().match(/<figure.*?<\/figure>/gs);

    expect(figures.filter(figure => figure.includes('class="marker"'))).toHaveLength(5);
  });
});

it('fits nine medicines on the first Letter page', async () => {
  await startScenario('polypharmacy');
  await openReport();

  await pressButton('Save PDF');

  const [firstTableBody] = getReportHtml().match(/<tbody.*?<\/tbody>/s);
  expect(listPrintedRows(firstTableBody)).toHaveLength(9);
});
