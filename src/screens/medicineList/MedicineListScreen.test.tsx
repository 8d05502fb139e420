import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/controls';
import { addMedicine } from '../../../test/support/doses';
import { renderTab } from '../../../test/support/renderApp';
import { startAppWithProfile } from '../../../test/support/TestApp';
import { saveProfile } from '../../commands/profile/saveProfile';

let app;

async function openList(medicine) {
  app = await startAppWithProfile();
  await addMedicine(app, medicine);
  await renderTab(app, 'Medicines');
  await pressButton('Medicine list');
}

it('reads the doses of a row to screen readers', async () => {
  await openList({ timeAmounts: { '08:00': 500, '20:00': 850 } });

  expect(await screen.findByLabelText('8:00 AM: 500 mg, 8:00 PM: 850 mg')).toBeVisible();
});

it('saves a PDF on the paper of the region', async () => {
  await openList();

  await pressButton('Save PDF');

  expect(app.services.pdfExporter.savedDocuments).toMatchObject([
    { fileName: 'doselight-medicines-2027-02-01.pdf', paperSize: 'Letter' },
  ]);
});

it('shows allergies that were saved while it is open', async () => {
  await openList();
  const profile = { name: 'Sam', birthDate: null, allergies: 'latex', photo: null };

  await act(() => saveProfile(app.context, profile));

  expect(await screen.findByText('Allergies: latex')).toBeVisible();
});

it('is empty if every course has ended', async () => {
  await openList({ startDate: '2027-01-01', endDate: '2027-01-07' });

  expect(await screen.findByText('No current medicines to list')).toBeVisible();
});
