import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MedicineListSection } from '../../features/export/medicineList/listSections';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { DoseGridHeader } from './DoseGrid';
import { ListedMedicineRow } from './ListedMedicineRow';

interface SectionCardProps {
  section: MedicineListSection;
}

export function SectionCard({ section }: SectionCardProps): ReactNode {
  const { t } = useTranslation('currentMedicines');
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const { kind, columns, rows } = section;

  return (
    <GroupCard
      title={t(`section.${kind}`)}
      subtitle={kind === 'varying' ? t('nextDays') : undefined}
      trailing={
        kind === 'daily' &&
        !isTextLarge && (
          <View style={styles.header}>
            <DoseGridHeader columns={columns} />
          </View>
        )
      }
      hasDividers
    >
      {rows.map(row => (
        <ListedMedicineRow key={row.medicine.id} row={row} columns={columns} />
      ))}
    </GroupCard>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  // Ends where the rows' cells do, whose padding is `md` where that of the group's header is `xl`.
  header: { marginStart: 'auto', marginEnd: spacing.md - spacing.xl, paddingVertical: 6 },
}));
