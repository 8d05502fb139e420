import { useReadingKinds } from '../../features/readings/kinds/kindRepository';
import { formatLabel } from '../../features/readings/kinds/label';
import { READING_CONTEXTS, type ReadingContext } from '../../features/readings/reading';
import { useLocalization } from '../../shared/i18n/localization';
import type { ChoiceOption } from '../../shared/ui/choices/ChoiceProps';

/** The enabled kinds, by id. */
export function useKindOptions(): ChoiceOption<string>[] {
  const localization = useLocalization();
  return useReadingKinds()
    .filter(kind => kind.isEnabled)
    .map(kind => ({ value: kind.id, label: formatLabel(kind.name, localization) }));
}

export function useContextOptions(): ChoiceOption<ReadingContext>[] {
  const { t } = useLocalization();
  return READING_CONTEXTS.map(value => ({ value, label: t(`readings:context.${value}`) }));
}
