import { useTranslation } from 'react-i18next';

import { SUGAR_CONTEXTS, type SugarContext } from '../../features/readings/reading';
import type { ChoiceOption } from '../../shared/ui/choices/ChoiceProps';

export function useSugarContextOptions(): ChoiceOption<SugarContext>[] {
  const { t } = useTranslation('readings');
  return SUGAR_CONTEXTS.map(value => ({ value, label: t(`sugarContext.${value}`) }));
}
