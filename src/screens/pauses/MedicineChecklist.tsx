import map from 'lodash/map';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Medicine } from '../../features/medicines/medicine';
import {
  describeFormAndDose,
  describePause,
} from '../../features/medicines/regimen/describeRegimen';
import { findPauseOnDate, getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useToday } from '../../shared/time/useClock';
import { Touchable } from '../../shared/ui/buttons/Touchable';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { SelectionMark } from '../../shared/ui/choices/SelectionMark';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';
import { MedicineName } from '../../widgets/medicines/MedicineName';
import { MedicineShape } from '../../widgets/medicines/MedicineShape';

interface MedicineChecklistProps {
  medicines: Medicine[];
  /** The ids of the selected medicines. */
  value: string[];
  onChange: (medicineIds: string[]) => void;
}

export function MedicineChecklist({
  medicines,
  value,
  onChange,
}: MedicineChecklistProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const action =
    value.length === medicines.length
      ? { label: t('pauses:selectNone'), onPress: () => onChange([]) }
      : { label: t('pauses:selectAll'), onPress: () => onChange(map(medicines, 'id')) };

  function renderRow(medicine: Medicine): ReactNode {
    const version = getVersionOnDate(medicine, today);
    const pause = findPauseOnDate(medicine, today);
    const isSelected = value.includes(medicine.id);
    return (
      <Touchable
        key={medicine.id}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onChange(xor(value, [medicine.id]))}
        style={styles.row}
      >
        {!isTextLarge && <MedicineShape appearance={medicine} />}
        <View style={styles.texts}>
          <MedicineName name={medicine.name} strength={version.strength} />
          <Text variant="detail" color="textSecondary">
            {pause
              ? describePause(medicine, pause, today, localization).join('\n')
              : describeFormAndDose(medicine.form, version, localization)}
          </Text>
        </View>
        <SelectionMark isCheckbox isSelected={isSelected} />
      </Touchable>
    );
  }

  return (
    <GroupCard
      title={t('medicineList:medicineCount', { count: medicines.length })}
      action={action}
      hasDividers
    >
      {medicines.map(renderRow)}
    </GroupCard>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
}));
