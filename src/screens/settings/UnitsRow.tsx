import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveSettings } from '../../commands/settings/saveSettings';
import { useCommand } from '../../commands/useCommand';
import { GLUCOSE_UNITS, WEIGHT_UNITS } from '../../features/settings/units';
import { useSettings } from '../../features/settings/useSettings';
import { Button } from '../../shared/ui/buttons/Button';
import { SegmentedControl } from '../../shared/ui/choices/SegmentedControl';
import { Field } from '../../shared/ui/fields/Field';
import { ListRow } from '../../shared/ui/rows/ListRow';
import { BottomSheet } from '../../shared/ui/sheets/BottomSheet';

export function UnitsRow(): ReactNode {
  const { t } = useTranslation(['settings', 'readings', 'common']);
  const { glucoseUnit, weightUnit } = useSettings();
  const save = useCommand(saveSettings);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <ListRow
        icon={Ruler}
        title={t('units.title')}
        value={t('units.summary', {
          glucoseUnit: t(`readings:unit.${glucoseUnit}`),
          weightUnit: t(`readings:unit.${weightUnit}`),
        })}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('units.title')}
        message={t('units.message')}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
      >
        <Field label={t('readings:kind.sugar')}>
          <SegmentedControl
            label={t('readings:kind.sugar')}
            options={GLUCOSE_UNITS.map(value => ({ value, label: t(`readings:unit.${value}`) }))}
            value={glucoseUnit}
            onChange={value => save({ glucoseUnit: value })}
          />
        </Field>
        <Field label={t('readings:kind.weight')}>
          <SegmentedControl
            label={t('readings:kind.weight')}
            options={WEIGHT_UNITS.map(value => ({ value, label: t(`readings:unit.${value}`) }))}
            value={weightUnit}
            onChange={value => save({ weightUnit: value })}
          />
        </Field>
      </BottomSheet>
    </>
  );
}
