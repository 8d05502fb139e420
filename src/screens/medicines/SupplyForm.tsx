import { useFormik } from 'formik';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { addRefill, correctSupplyCount } from '../../commands/medicines/changeSupplyCount';
import { useCommand } from '../../commands/useCommand';
import type { SupplyOverview } from '../../features/doses/medicineOverviews';
import type { Medicine } from '../../features/medicines/medicine';
import { formatMedicineName } from '../../features/medicines/medicineNames';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import {
  parseSupplyChange,
  SUPPLY_CHANGE_KINDS,
  type SupplyChangeInput,
} from '../../features/medicines/supply/parseSupplyChange';
import {
  formatSupplyCount,
  formatSupplyUnitName,
  getCountAfterRefill,
  getRegimenSupplyUnit,
} from '../../features/medicines/supply/supplyUnits';
import { useLocalization } from '../../shared/i18n/localization';
import { useToday } from '../../shared/time/useClock';
import { Button } from '../../shared/ui/buttons/Button';
import { Card } from '../../shared/ui/cards/Card';
import { SegmentedControl } from '../../shared/ui/choices/SegmentedControl';
import { Notice } from '../../shared/ui/feedback/Notice';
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
  const { t } = useTranslation(['medicineList', 'medicines']);
  const localization = useLocalization();
  const today = useToday();
  const commands = { refill: useCommand(addRefill), correction: useCommand(correctSupplyCount) };
  const inputRef = useRef<TextInput>(null);
  const [isCountRequested, setIsCountRequested] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const version = getVersionOnDate(medicine, today);
  const supplyUnit = getRegimenSupplyUnit(medicine.form, version);

  const { values, submitCount, isSubmitting, setFieldValue, submitForm, resetForm } =
    useFormik<SupplyChangeInput>({
      initialValues: { kind: supply.needsRecount ? 'correction' : 'refill', unitsText: '' },
      validateOnChange: false,
      onSubmit: saveChange,
    });
  const { value: typedUnits, error } = parseSupplyChange(values, supplyUnit, localization);

  async function saveChange(input: SupplyChangeInput): Promise<void> {
    const { value: units } = parseSupplyChange(input, supplyUnit, localization);
    if (units === null) {
      inputRef.current?.focus();
    } else if (input.kind === 'refill' && getCountAfterRefill(supply, units) <= 0) {
      resetForm({ values: { kind: 'correction', unitsText: '' } });
      setIsCountRequested(true);
    } else if ((await commands[input.kind](medicine.id, units)).isSuccess) {
      const { strength } = version;
      showToast({
        message: t('supply.saved', { name: formatMedicineName({ name: medicine.name, strength }) }),
      });
      setIsFinished(true);
    }
  }

  function describeRefillResult(addedUnits: number): string {
    const amount = formatSupplyCount(
      getCountAfterRefill(supply, addedUnits),
      localization.formatter,
    );
    return t('medicines:refill.result', { amount });
  }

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
          onChange={kind => void setFieldValue('kind', kind)}
        />
        {values.kind === 'refill' && supply.remainingUnits < 0 && (
          <Notice
            icon={Info}
            message={t('medicines:refill.deficit', {
              amount: formatSupplyCount(-supply.remainingUnits, localization.formatter),
            })}
          />
        )}
        {values.kind === 'correction' && isCountRequested && (
          <Notice tone="warning" icon={Info} message={t('medicines:refill.countRequest')} />
        )}
        <TextField
          ref={inputRef}
          variant="large"
          label={t(`supply.${values.kind}.field`)}
          value={values.unitsText}
          suffix={formatSupplyUnitName(supplyUnit, localization)}
          onChangeText={text => void setFieldValue('unitsText', text)}
          hint={
            values.kind === 'refill' && typedUnits !== null
              ? describeRefillResult(typedUnits)
              : undefined
          }
          error={submitCount > 0 ? error : undefined}
          inputMode="decimal"
          enterKeyHint="done"
        />
      </Card>
      <DiscardChangesGuard
        hasChanges={values.unitsText !== '' || isCountRequested}
        isFinished={isFinished}
      />
    </FormScreen>
  );
}
