import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLogDoseSource } from '../../features/doses/recording/logDoseForm';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { StackScreen } from '../../shared/ui/layout/StackScreen';
import { AddMedicinePrompt } from '../../widgets/doses/AddMedicinePrompt';
import { LogDoseForm } from './LogDoseForm';

export function LogDoseScreen({ route }: RootScreenProps<'LogDose'>): ReactNode {
  const { t } = useTranslation('doses');
  const medicineId = route.params?.medicineId ?? null;
  const query = useLogDoseSource({ medicineId, localDate: null, listsAllMedicines: false });

  const source = query.data;
  const onlyMedicine = source?.medicines.length === 1 ? source.medicines[0] : undefined;

  return (
    <StackScreen title={t('logForm.title')}>
      {source && source.medicines.length > 0 ? (
        <LogDoseForm
          initialSource={source}
          initialMedicineId={medicineId ?? onlyMedicine?.id ?? null}
        />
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
