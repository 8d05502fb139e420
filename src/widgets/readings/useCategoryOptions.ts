import { useTranslation } from 'react-i18next';

import { READING_CATEGORIES, type ReadingCategory } from '../../features/readings/reading';
import type { ChoiceOption } from '../../shared/ui/choices/ChoiceProps';

export function useCategoryOptions(): ChoiceOption<ReadingCategory>[] {
  const { t } = useTranslation('readings');
  return READING_CATEGORIES.map(value => ({ value, label: t(`category.${value}`) }));
}
