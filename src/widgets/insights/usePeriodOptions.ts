import { useTranslation } from 'react-i18next';

import { PERIOD_DAY_COUNTS } from '../../features/insights/trend';
import type { ChoiceOption } from '../../shared/ui/choices/ChoiceProps';

/** Each value is a number of days. */
export function usePeriodOptions(): ChoiceOption<number>[] {
  const { t } = useTranslation('units');
  return PERIOD_DAY_COUNTS.map(count => ({ value: count, label: t('dayCount', { count }) }));
}
