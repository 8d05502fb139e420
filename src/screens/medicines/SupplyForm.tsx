import { useFormik } from 'formik';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { addRefill, correctSupplyCount } from '../../commands/medicines/changeSupplyCount';
import { useCommand } from '../../commands/useCommand';
import type { SupplyOverview } from '../../features/doses/medicineOverviews';
import type { Medicine } from '../../features/medicines/medicine';
import {
  parseSupplyChange,
  SUPPLY_CHANGE_KINDS,
  type SupplyChangeInput,
} from '../../features/medicines/supply/parseSupplyChange';
import { useLocalization } from '../../shared/i18n/localization';
import { Button } from '../../shared/ui/buttons/Button';
import { Card } from '../../shared/ui/cards/Card';
import { SegmentedControl } from '../../shared/ui/choices/SegmentedControl';
import { TextField } from '../../shared/ui/fields/TextField';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { DiscardChangesGuard } from '../../shared/ui/navigation/DiscardChangesGuard';
import { showToast } from '../../shared/ui/toasts/showToast';
import { SupplyStatusCard } from './SupplyStatusCard';

interface SupplyFormProps {
  medicine: Medicine;
  supply: SupplyOverview;
}

export function SupplyForm({ medicine, supply }: SupplyFormProps): ReactNode {
  const { t } = useTranslation('medicineList');
  const localization = useLocalization();
  const commands = { refill: useCommand(addRefill), correction: useCommand(correctSupplyCount) };
  const inputRef = useRef<TextInput>(null);
  const [isFinished, setIsFinished] = useState(false);

  async function saveChange(input: SupplyChangeInput): Promise<void> {
    const { value: units } = parseSupplyChange(input, localization);
    if (units === null) {
      inputRef.current?.focus();
    } else if ((await commands[input.kind](medicine.id, units)).isSuccess) {
      showToast({ message: t('supply.saved', { name: medicine.name }) });
      setIsFinished(true);
    }
  }

  const { values, submitCount, isSubmitting, setFieldValue, submitForm } =
    useFormik<SupplyChangeInput>({
      initialValues: { kind: 'refill', unitsText: '' },
      validateOnChange: false,
      onSubmit: saveChange,
    });

  return (
    <FormScreen
      title={t('supply.title')}
      footer={
        <Button
          label={t(`supply.${values.kind}.save`)}
          isLoading={isSubmitting || isFinished}
          onPress={submitForm}
        />
      }
    >
      <SupplyStatusCard medicine={medicine} supply={supply} />
      <Card>
        <SegmentedControl
          label={t('supply.changeKind')}
          options={SUPPLY_CHANGE_KINDS.map(kind => ({
            value: kind,
            label: t(`supply.${kind}.title`),
          }))}
          value={values.kind}
          onChange={kind => setFieldValue('kind', kind)}
        />
        <TextField
          ref={inputRef}
          variant="large"
          label={t(`supply.${values.kind}.field`)}
          value={values.unitsText}
          onChangeText={text => void setFieldValue('unitsText', text)}
          error={submitCount > 0 ? parseSupplyChange(values, localization).error : undefined}
          inputMode="decimal"
          enterKeyHint="done"
        />
      </Card>
      <DiscardChangesGuard hasChanges={values.unitsText !== ''} isFinished={isFinished} />
    </FormScreen>
  );
}
