import uniq from 'lodash/uniq';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDoseAmount, formatDoseRange } from '../../../features/medicines/formatDose';
import { getDoseRange } from '../../../features/medicines/schedule/doseRange';
import { useLocalization } from '../../../shared/i18n/localization';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { Touchable } from '../../../shared/ui/buttons/Touchable';
import { Field } from '../../../shared/ui/fields/Field';
import { useFieldBoxStyles } from '../../../shared/ui/fields/useFieldBoxStyles';
import { Icon } from '../../../shared/ui/icons/Icon';
import { Text } from '../../../shared/ui/text/Text';
import { useEditorForm } from '../form/editorForm';
import { useEditorNavigation } from '../form/editorSections';
import { AmountField } from '../form/NumberField';

/** With varying amounts there is no single dose to type, so it opens the screen that has them. */
export function DoseField(): ReactNode {
  const { t } = useTranslation(['medicineEditor', 'common']);
  const { values, draft } = useEditorForm();
  const localization = useLocalization();
  const navigation = useEditorNavigation();
  const boxStyles = useFieldBoxStyles();
  const styles = useStyles();
  const { amountKind } = values;

  if (amountKind === 'fixed') {
    return <AmountField field="doseAmount" label={t('dose')} suffix="" />;
  }
  const range = draft && getDoseRange(draft);
  // The field beside this one names the unit, so only `spokenText` has it.
  const amountsText =
    range &&
    uniq([range.minDoseAmount, range.maxDoseAmount])
      .map(doseAmount => formatDoseAmount({ ...range, doseAmount }, localization))
      .join('–');
  const spokenText = range ? formatDoseRange(range, localization) : t('doseVaries');

  return (
    <Field label={t('dose')}>
      <Touchable
        aria-label={t('common:labelWithValue', { label: t('dose'), value: spokenText })}
        onPress={() => navigation.navigate(amountKind)}
        style={[boxStyles.box, boxStyles.onSurface, styles.box]}
      >
        <Text>{amountsText ?? t('doseVaries')}</Text>
        <Icon icon={ChevronRight} color="iconMuted" size={20} />
      </Touchable>
    </Field>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  box: { justifyContent: 'space-between', paddingVertical: spacing.sm },
}));
