import PillBottle from 'lucide-react-native/icons/pill-bottle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type SupplyForecast,
  useSuppliesNeedingAction,
} from '../../features/doses/supply/supplyForecast';
import { formatMedicineName } from '../../features/medicines/medicineNames';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { formatSupplyCount } from '../../features/medicines/supply/supplyUnits';
import { useFormatter } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { useToday } from '../../shared/time/useClock';
import { Notice } from '../../shared/ui/feedback/Notice';

interface SupplyNoticeProps {
  forecast: SupplyForecast;
  /** The medicine's name with its strength. */
  name: string;
  onOpenSupply: () => void;
}

function RefillNotice({
  forecast: { supply, runOutDate },
  name,
  onOpenSupply,
}: SupplyNoticeProps): ReactNode {
  const { t } = useTranslation('medicines');
  const formatter = useFormatter();
  const today = useToday();

  function describeSupply(): string {
    if (supply.remainingUnits <= 0) {
      return t('refill.empty');
    }
    const amount = formatSupplyCount(supply.remainingUnits, formatter);
    if (runOutDate === null) {
      return t('refill.remaining', { amount });
    }
    const date = formatter.formatInlineRelativeDate(runOutDate, today);
    return t('refill.runsOut', { amount, date });
  }

  return (
    <Notice
      tone="warning"
      icon={PillBottle}
      title={t('refill.title', { name })}
      message={describeSupply()}
      actions={[
        {
          label: t('refill.add'),
          accessibilityLabel: t('refill.addFor', { name }),
          onPress: onOpenSupply,
        },
      ]}
    />
  );
}

function RecountNotice({ forecast: { supply }, name, onOpenSupply }: SupplyNoticeProps): ReactNode {
  const { t } = useTranslation('medicines');
  const formatter = useFormatter();

  return (
    <Notice
      icon={PillBottle}
      title={t('recount.title', { name })}
      message={t('recount.message', {
        amount: formatSupplyCount(supply.remainingUnits, formatter),
      })}
      actions={[
        {
          label: t('recount.action'),
          accessibilityLabel: t('recount.actionFor', { name }),
          onPress: onOpenSupply,
        },
      ]}
    />
  );
}

/** One notice for each supply that needs a refill or a recount, spaced by the parent's gap. */
export function RefillNotices(): ReactNode {
  const navigation = useRootNavigation();
  const today = useToday();

  return useSuppliesNeedingAction().map(forecast => {
    const { medicine, supply } = forecast;
    const { strength } = getVersionOnDate(medicine, today);
    const SupplyNotice = supply.needsRecount ? RecountNotice : RefillNotice;
    return (
      <SupplyNotice
        key={medicine.id}
        forecast={forecast}
        name={formatMedicineName({ name: medicine.name, strength })}
        onOpenSupply={() => navigation.navigate('Supply', { medicineId: medicine.id })}
      />
    );
  });
}
