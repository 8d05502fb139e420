import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedMedicine } from '../../../features/medicines/editor/editorValues';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { Card } from '../../../shared/ui/cards/Card';
import { ListRow } from '../../../shared/ui/rows/ListRow';
import { DeleteMedicineSheet } from '../../../widgets/medicines/DeleteMedicineSheet';
import { useEditorForm } from '../form/editorForm';

interface SavedMedicineActionsProps {
  medicine: SavedMedicine;
}

export function SavedMedicineActions({ medicine }: SavedMedicineActionsProps): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { closeEditor } = useEditorForm();
  const navigation = useRootNavigation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <>
      <Card variant="list">
        <ListRow
          icon={CirclePlus}
          title={t('logDose')}
          onPress={() => navigation.navigate('LogDose', { medicineId: medicine.id })}
        />
        <ListRow
          isDanger
          icon={Trash}
          title={t('delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </Card>
      {isConfirmingDelete && (
        <DeleteMedicineSheet
          medicine={medicine}
          onClose={() => setIsConfirmingDelete(false)}
          onDeleted={closeEditor}
        />
      )}
    </>
  );
}
