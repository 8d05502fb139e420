import omit from 'lodash/omit';

import { submitMedicine } from '../../src/commands/medicines/saveMedicine';
import { readEditorSource } from '../../src/features/medicines/editor/editorSource';
import { parseEditorValues } from '../../src/features/medicines/editor/parseEditorValues';
import { listMedicines } from '../../src/features/medicines/medicineRepository';
import { buildLocalization } from '../builders/buildLocalization';
import { TestApp } from '../support/TestApp';
import releasedView from './fixtures/schema-1.expected.json';
import { readAppView } from './readAppView';
import { createSchema1Device } from './schema1Device';

describe('opening each migrated medicine to save it unchanged', () => {
  const results = {};
  let app;
  let expectedView;
  let expectedHistories;

  // `amountPerSupplyUnit` can go from 1 to its equivalent `null`; the view has the supply forecasts.
  function listHistories() {
    return listMedicines(app.database, '2027-01-01').map(({ versions, pauses }) => ({
      versions: versions.map(version => omit(version, 'amountPerSupplyUnit')),
      pauses,
    }));
  }

  beforeAll(async () => {
    app = await TestApp.startWithServices(await createSchema1Device());
    await app.open();
    expectedView = await readAppView(app);
    expectedHistories = listHistories();
    for (const { id: medicineId, name } of releasedView.medicines) {
      const { saved, initialValues } = readEditorSource(app.database, app.time, { medicineId });
      const { draft, errors } = parseEditorValues(
        initialValues,
        saved,
        app.time.today,
        buildLocalization(),
      );
      results[name] = { errors, outcome: await submitMedicine(app.context, draft) };
    }
  });

  it.each(releasedView.medicines)('asks nothing about $name', ({ name }) => {
    expect(results[name]).toEqual({ errors: {}, outcome: 'saved' });
  });

  it('changes no regimen history', () => {
    expect(listHistories()).toEqual(expectedHistories);
  });

  it('changes nothing that the app displays', async () => {
    expect(await readAppView(app)).toEqual(expectedView);
  });
});
