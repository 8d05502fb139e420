import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasDoseTimes } from '../../../features/medicines/editor/editorValues';
import { describeSchedule } from '../../../features/medicines/schedule/describeSchedule';
import { useLocalization } from '../../../shared/i18n/localization';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { Card } from '../../../shared/ui/cards/Card';
import { DividedList } from '../../../shared/ui/cards/DividedList';
import { DateRow } from '../../../shared/ui/pickers/DateRow';
import { useEditorForm } from '../form/EditorFormContext';
import { findAdvancedKind } from '../form/editorSections';
import { NumberField } from '../form/NumberField';
import { DoseTimesField } from './DoseTimesField';
import { EndDateRow } from './EndDateRow';
import { RepeatControl } from './RepeatControl';
import { SectionRow } from './SectionRow';
import { WeekdaysField } from './WeekdaysField';

export function ScheduleCard(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, startDate, draft, changeValues } = useEditorForm();
  const localization = useLocalization();
  const styles = useStyles();
  const { repeatKind } = values;
  const advancedKind = findAdvancedKind(repeatKind);

  return (
    <Card>
      {hasDoseTimes(values) && <DoseTimesField />}
      <RepeatControl />
      {repeatKind === 'weekdays' && <WeekdaysField />}
      {repeatKind === 'interval' && (
        <NumberField
          field="intervalDays"
          label={t('repeat.intervalLabel')}
          suffix={t('days')}
          isInteger
        />
      )}
      <View style={styles.rows}>
        <DividedList>
          {advancedKind !== null && (
            <SectionRow
              section={advancedKind}
              description={
                draft ? describeSchedule(draft, localization) : t(`${advancedKind}.description`)
              }
            />
          )}
          <DateRow
            title={t('starts')}
            value={startDate}
            onChange={startDate => changeValues({ startDate })}
          />
          <EndDateRow />
        </DividedList>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  // Rows bring their own vertical padding.
  rows: { marginTop: -spacing.sm, marginBottom: -spacing.md },
}));
