import type { ReactNode } from 'react';

import { formatUnitName } from '../../../features/medicines/formatDose';
import { useLocalization } from '../../../shared/i18n/localization';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { Text } from '../../../shared/ui/text/Text';
import { isTabletUnit } from '../../../widgets/doses/DoseAmountField';
import { useEditorForm } from '../form/editorForm';
import { FieldGrid } from '../form/FieldGrid';
import { AmountField } from '../form/NumberField';

const MAX_SUFFIX_LENGTH = 6;

interface UnitDisplay {
  /** For each `AmountField`. Empty if `unitLine` names the unit instead. */
  suffix: string;
  unitLine: ReactNode;
}

/** A field of half a card's width has no room for a long unit, or for a unit beside a button. */
export function useUnitDisplay(): UnitDisplay {
  const localization = useLocalization();
  const { doseUnit } = useEditorForm().values;
  const styles = useStyles();
  const unit = formatUnitName(doseUnit, localization);

  if (unit.length <= MAX_SUFFIX_LENGTH && !isTabletUnit(doseUnit)) {
    return { suffix: unit, unitLine: null };
  }
  return {
    suffix: '',
    unitLine: (
      <Text variant="labelStrong" style={styles.unitLine}>
        {localization.t('medicineEditor:unitOfAmounts', { unit })}
      </Text>
    ),
  };
}

interface AmountGridProps {
  /** In the order in which the keyboard's Next key visits them. */
  fields: { field: string; label: string }[];
}

export function AmountGrid({ fields }: AmountGridProps): ReactNode {
  const { suffix, unitLine } = useUnitDisplay();

  return (
    <>
      {unitLine}
      <FieldGrid>
        {fields.map(({ field, label }, index) => (
          <AmountField
            key={field}
            field={field}
            nextField={fields[index + 1]?.field}
            label={label}
            suffix={suffix}
          />
        ))}
      </FieldGrid>
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  unitLine: { paddingStart: spacing.md },
}));
