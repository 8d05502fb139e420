import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLoggableMedicines } from '../../features/doses/recording/useLoggableMedicines';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { StackScreen } from '../../shared/ui/layout/StackScreen';
import { AddMedicinePrompt } from '../../widgets/doses/AddMedicinePrompt';
import { LogDoseForm } from './LogDoseForm';

export function LogDoseScreen({ route }: RootScreenProps<'LogDose'>): ReactNode {
  const { t } = useTranslation('doses');
  const query = useLoggableMedicines();
  const medicines = query.data ?? [];
  const initialMedicine =
    medicines.length === 1
      ? medicines[0]
      : medicines.find(({ id }) => id === route.params?.medicineId);

  return (
    <StackScreen title={t('logForm.title')}>
      {medicines.length > 0 ? (
        <LogDoseForm medicines={medicines} initialMedicine={initialMedicine ?? null} />
      ) : (
        <ScreenScrollView>
          <QueryView query={query}>
            {() => <AddMedicinePrompt title={t('logForm.empty')} />}
          </QueryView>
        </ScreenScrollView>
      )}
    </StackScreen>
  );
}
