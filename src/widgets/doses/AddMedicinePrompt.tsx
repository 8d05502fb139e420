import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';

interface AddMedicinePromptProps {
  title: string;
}

export function AddMedicinePrompt({ title }: AddMedicinePromptProps): ReactNode {
  const { t } = useTranslation('doses');
  const navigation = useRootNavigation();

  return (
    <EmptyState
      icon={Pill}
      title={title}
      action={{
        label: t('addMedicine'),
        icon: Plus,
        onPress: () => navigation.navigate('MedicineEditor'),
      }}
    />
  );
}
