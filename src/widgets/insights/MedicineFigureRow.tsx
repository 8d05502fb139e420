import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PeriodMedicine } from '../../features/insights/periodAdherence';
import { useRootNavigation } from '../../shared/navigation/routes';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Icon } from '../../shared/ui/icons/Icon';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { Text } from '../../shared/ui/text/Text';
import { MedicineName } from '../medicines/MedicineName';
import { MedicineShape } from '../medicines/MedicineShape';

interface MedicineFigureRowProps {
  medicine: PeriodMedicine;
  subtitle: string;
  figure: string;
}

/** Opens the medicine, unless it is deleted. */
export function MedicineFigureRow({
  medicine,
  subtitle,
  figure,
}: MedicineFigureRowProps): ReactNode {
  const navigation = useRootNavigation();
  const styles = useStyles();
  const isDeleted = medicine.deletedAt !== null;

  return (
    <ItemRow
      leading={<MedicineShape appearance={medicine} />}
      title={<MedicineName name={medicine.name} strength={medicine.strength} />}
      subtitle={subtitle}
      trailing={
        <View style={styles.trailing}>
          <Text variant="bodyStrong">{figure}</Text>
          {!isDeleted && <Icon icon={ChevronRight} color="iconMuted" size={20} />}
        </View>
      }
      onPress={
        isDeleted
          ? undefined
          : () => navigation.navigate('MedicineEditor', { medicineId: medicine.id })
      }
    />
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
