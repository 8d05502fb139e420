import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactNode, useState } from 'react';

import { saveSettings } from '../../commands/settings/saveSettings';
import { useCommand } from '../../commands/useCommand';
import { formatKindUnit } from '../../features/readings/formatReading';
import { useReadingKinds } from '../../features/readings/kinds/kindRepository';
import { formatLabel } from '../../features/readings/kinds/label';
import { getKind, isDefaultKindType } from '../../features/readings/kinds/readingKind';
import { useLocalization } from '../../shared/i18n/localization';
import { Button } from '../../shared/ui/buttons/Button';
import { SegmentedControl } from '../../shared/ui/choices/SegmentedControl';
import { Field } from '../../shared/ui/fields/Field';
import { ListRow } from '../../shared/ui/rows/ListRow';
import { BottomSheet } from '../../shared/ui/sheets/BottomSheet';

const UNIT_SETTINGS = [
  { kindId: 'sugar', settingName: 'glucoseUnit' },
  { kindId: 'weight', settingName: 'weightUnit' },
  { kindId: 'temperature', settingName: 'temperatureUnit' },
  { kindId: 'hba1c', settingName: 'hba1cUnit' },
] as const;

/** Offers the units of temperature and HbA1c only while those kinds are enabled. */
export function UnitsRow(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const kinds = useReadingKinds();
  const runSave = useCommand(saveSettings);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const choices = UNIT_SETTINGS.map(({ kindId, settingName }) => ({
    kind: getKind(kinds, kindId),
    settingName,
  })).filter(({ kind }) => kind.isEnabled || isDefaultKindType(kind.type));

  return (
    <>
      <ListRow
        icon={Ruler}
        title={t('settings:units.title')}
        value={choices.map(({ kind }) => formatKindUnit(kind, localization)).join(', ')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('settings:units.title')}
        message={t('settings:units.message')}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
      >
        {choices.map(({ kind, settingName }) => {
          const label = formatLabel(kind.name, localization);
          const { unit, supportedUnits } = kind.fields[0];
          return (
            <Field key={kind.id} label={label}>
              <SegmentedControl
                label={label}
                options={supportedUnits.map(option => ({
                  value: option.id,
                  label: formatLabel(option.label, localization),
                }))}
                value={unit.id}
                onChange={unitId => runSave({ [settingName]: unitId })}
              />
            </Field>
          );
        })}
      </BottomSheet>
    </>
  );
}
