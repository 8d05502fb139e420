import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MedicineOverview } from '../../../features/doses/medicineOverviews';
import {
  describeRegimenDose,
  describeTiming,
} from '../../../features/medicines/regimen/describeRegimen';
import { getVersionOnDate } from '../../../features/medicines/regimen/regimenHistory';
import { useLocalization } from '../../../shared/i18n/localization';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { useToday } from '../../../shared/time/useClock';
import { Button } from '../../../shared/ui/buttons/Button';
import { Card } from '../../../shared/ui/cards/Card';
import { useIsTextLarge } from '../../../shared/ui/layout/useIsTextLarge';
import { ProgressBar } from '../../../shared/ui/progress/ProgressBar';
import { Text } from '../../../shared/ui/text/Text';
import { MedicineShape } from '../../../widgets/medicines/MedicineShape';
import { getSupplyBar, listProgressBars } from '../../../widgets/medicines/progressBars';

const SHAPE_SIZE = 60;

interface SummaryCardProps {
  overview: MedicineOverview;
  showsName: boolean;
}

export function SummaryCard({ overview, showsName }: SummaryCardProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useRootNavigation();
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const { medicine, status, supply } = overview;
  const { purpose, notes } = medicine;
  const version = getVersionOnDate(medicine, today);
  const details = compact([
    describeTiming(version, localization),
    purpose && upperFirst(t('medicineOverview:purpose', { purpose })),
    notes,
  ]);
  const bars =
    status === 'active'
      ? listProgressBars(overview, today, localization)
      : compact([supply && getSupplyBar(supply, today, localization)]);

  return (
    <Card>
      {showsName && <Text variant="heading">{medicine.name}</Text>}
      <View style={[styles.summary, !isTextLarge && styles.inline]}>
        <MedicineShape appearance={medicine} size={SHAPE_SIZE} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {describeRegimenDose(version, localization)}
          </Text>
          <Text variant="detail" color="textSecondary">
            {details.join('\n')}
          </Text>
          {status !== 'active' && (
            <Text variant="label" color="accent">
              {t(`medicineOverview:status.${status}`)}
            </Text>
          )}
        </View>
      </View>
      {bars.map(bar => (
        <ProgressBar key={bar.label} {...bar} />
      ))}
      {supply?.isRefillDue && (
        <Button
          variant="tinted"
          isCompact
          label={t('medicines:refill.add')}
          onPress={() => navigation.navigate('Supply', { medicineId: medicine.id })}
        />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  summary: { columnGap: spacing.lg, rowGap: spacing.sm },
  inline: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1 },
}));
