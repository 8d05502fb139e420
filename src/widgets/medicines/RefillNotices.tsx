import PillBottle from 'lucide-react-native/icons/pill-bottle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SupplyForecast } from '../../features/doses/supply/supplyForecast';
import { useDueRefills } from '../../features/doses/supply/useDueRefills';
import { useFormatter } from '../../shared/i18n/FormatterContext';
import { useRootNavigation } from '../../shared/navigation/routes';
import { useToday } from '../../shared/time/useClock';
import { Notice } from '../../shared/ui/feedback/Notice';

/** One notice for each medicine that needs a refill, spaced by the parent's gap. */
export function RefillNotices(): ReactNode {
  const { t } = useTranslation('medicines');
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const today = useToday();
  const forecasts = useDueRefills();

  function describeSupply({ supply, runOutDate }: SupplyForecast): string {
    if (supply.remainingUnits <= 0) {
      return t('refill.empty');
    }
    const amount = formatter.formatNumber(supply.remainingUnits);
    if (runOutDate === null) {
      return t('refill.remaining', { amount });
    }
    const date = formatter.formatInlineRelativeDate(runOutDate, today);
    return t('refill.runsOut', { amount, date });
  }

  return forecasts.map(forecast => {
    const { id, name } = forecast.medicine;
    return (
      <Notice
        key={id}
        tone="warning"
        icon={PillBottle}
        title={t('refill.title', { name })}
        message={describeSupply(forecast)}
        actions={[
          {
            label: t('refill.add'),
            accessibilityLabel: t('refill.addFor', { name }),
            onPress: () => navigation.navigate('Supply', { medicineId: id }),
          },
        ]}
      />
    );
  });
}
