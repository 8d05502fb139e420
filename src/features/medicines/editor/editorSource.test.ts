import { addMedicine } from '../../../../test/support/doses';
import { TestApp } from '../../../../test/support/TestApp';
import { readEditorSource } from './editorSource';

it('gives a new medicine an appearance that no other has', async () => {
  const app = await TestApp.start();
  await addMedicine(app, { shape: 'scallop', color: 'orange' });
  await addMedicine(app, { shape: 'square', color: 'blue' });

  const { initialValues } = readEditorSource(app.database, app.time, null);

  expect(initialValues).toMatchObject({ shape: 'hexagon', color: 'teal' });
});
