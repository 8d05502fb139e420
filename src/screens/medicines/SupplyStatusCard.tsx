import Bell from 'lucide-react-native/icons/bell';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SupplyOverview } from '../../features/doses/medicineOverviews';
import type { Medicine } from '../../features/medicines/medicine';
import { findPauseOnDate, getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { describeSchedule } from '../../features/medicines/schedule/describeSchedule';
import { describeSupplyUsage, hasOwnSupplyUnit } from '../../features/medicines/supply/supplyUnits';
import { useLocalization } from '../../shared/i18n/localization';
import { useToday } from '../../shared/time/useClock';
import { Card } from '../../shared/ui/cards/Card';
import { ProgressBar } from '../../shared/ui/progress/ProgressBar';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { ListRow } from '../../shared/ui/rows/ListRow';
import { MedicineName } from '../../widgets/medicines/MedicineName';
import { MedicineShape } from '../../widgets/medicines/MedicineShape';
import { getSupplyBar } from '../../widgets/medicines/progressBars';

interface SupplyStatusCardProps {
  medicine: Medicine;
  supply: SupplyOverview;
}

export function SupplyStatusCard({ medicine, supply }: SupplyStatusCardProps): ReactNode {
  const { t } = useTranslation('medicineList');
  const localization = useLocalization();
  const { formatRelativeDate } = localization.formatter;
  const today = useToday();
  const version = getVersionOnDate(medicine, today);
  const usageText = hasOwnSupplyUnit(version) ? describeSupplyUsage(version, localization) : null;
  const isPaused = findPauseOnDate(medicine, today)?.endDate === null;
  const isAsNeeded = version.schedule.days.kind === 'asNeeded';

  function describeRunOut(): string {
    if (isPaused) {
      return t('supply.notWhilePaused');
    }
    if (supply.runOutDate !== null) {
      return formatRelativeDate(supply.runOutDate, today);
    }
    return t(isAsNeeded ? 'supply.dependsOnUse' : 'supply.notInSight');
  }

  function describeRefillNotification(): string {
    if (isPaused) {
      return t('supply.notWhilePaused');
    }
    return isAsNeeded
      ? t('supply.alertWhenLow')
      : t('supply.leadDays', { count: supply.refillLeadDays });
  }

  return (
    <Card variant="list">
      <ItemRow
        leading={<MedicineShape appearance={medicine} />}
        title={<MedicineName name={medicine.name} strength={version.strength} />}
        subtitle={usageText ?? describeSchedule(version, localization)}
        footer={<ProgressBar {...getSupplyBar(supply, today, localization)} />}
      />
      <ListRow icon={CalendarX} title={t('supply.runsOut')} value={describeRunOut()} />
      <ListRow icon={Bell} title={t('supply.refillAlert')} value={describeRefillNotification()} />
    </Card>
  );
}
