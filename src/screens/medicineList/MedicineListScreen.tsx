import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { saveMedicineList } from '../../commands/export/saveMedicineList';
import { useCommand } from '../../commands/useCommand';
import {
  type MedicineListData,
  useMedicineList,
} from '../../features/export/medicineList/currentMedicines';
import { listSections } from '../../features/export/medicineList/listSections';
import { useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/buttons/Button';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { showToast } from '../../shared/ui/toasts/showToast';
import { CloudDriveNotice } from '../../widgets/export/CloudDriveNotice';
import { PatientCard } from './PatientCard';
import { SectionCard } from './SectionCard';

export function MedicineListScreen(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useRootNavigation();
  const query = useMedicineList();
  const runSaveList = useCommand(saveMedicineList);
  const [isSaving, setIsSaving] = useState(false);

  async function savePdf(): Promise<void> {
    setIsSaving(true);
    const result = await runSaveList();
    setIsSaving(false);
    if (result.isSuccess && result.value === 'saved') {
      showToast({ message: t('currentMedicines:saved') });
    }
  }

  function renderList(data: MedicineListData): ReactNode {
    if (data.medicines.length === 0) {
      return (
        <EmptyState
          icon={ClipboardList}
          title={t('currentMedicines:empty')}
          action={{
            label: t('medicineList:add'),
            icon: Plus,
            onPress: () => navigation.navigate('MedicineEditor'),
          }}
        />
      );
    }
    return (
      <>
        <PatientCard patient={data.patient} />
        {listSections(data, localization).map(section => (
          <SectionCard key={section.kind} section={section} />
        ))}
        <CloudDriveNotice />
      </>
    );
  }

  return (
    <FormScreen
      title={t('currentMedicines:title')}
      footer={
        Boolean(query.data?.medicines.length) && (
          <Button label={t('report:screen.save')} isLoading={isSaving} onPress={savePdf} />
        )
      }
    >
      <QueryView query={query}>{renderList}</QueryView>
    </FormScreen>
  );
}
