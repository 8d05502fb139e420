import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import {
  describeFlags,
  listReadingDetails,
  splitValueAndUnit,
} from '../../features/readings/describeReading';
import { formatReading, formatReadingTime } from '../../features/readings/formatReading';
import { useReadingKinds } from '../../features/readings/kinds/kindRepository';
import { formatLabel } from '../../features/readings/kinds/label';
import { getKind } from '../../features/readings/kinds/readingKind';
import type { ListedReading } from '../../features/readings/reading';
import { useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { isolateDirection, preventLineBreaks } from '../../shared/text/invisibleCharacters';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Touchable } from '../../shared/ui/buttons/Touchable';
import { GradientShape } from '../../shared/ui/graphics/GradientShape';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { SwipeToDeleteRow } from '../../shared/ui/rows/SwipeToDeleteRow';
import { Text } from '../../shared/ui/text/Text';
import { FlagChip } from './FlagChip';
import { getKindAppearance } from './kindAppearance';
import { useDeleteReading } from './useDeleteReading';

interface ReadingRowProps {
  reading: ListedReading;
  /** Opens the `ThresholdsSheet`. */
  onFlagPress: (reading: ListedReading) => void;
}

/** A press opens the editor, and a swipe deletes the reading. */
export function ReadingRow({ reading, onFlagPress }: ReadingRowProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useRootNavigation();
  const deleteWithUndo = useDeleteReading();
  const kind = getKind(useReadingKinds(), reading.kindId);
  const styles = useStyles();

  const { id, note } = reading;
  const kindName = formatLabel(kind.name, localization);
  const valueText = formatReading(kind, reading, localization);
  const { value, unit } = splitValueAndUnit(kind, reading, localization);
  const time = formatReadingTime(reading, localization);
  const details = listReadingDetails(kind, reading, localization);
  const flags = describeFlags(kind, reading, localization);

  return (
    <SwipeToDeleteRow
      itemKey={id}
      deleteLabel={t('readings:deleteLabel', { kind: kindName, value: valueText })}
      onDelete={() => deleteWithUndo(id)}
    >
      <ItemRow
        leading={<GradientShape shape="circle" {...getKindAppearance(kind)} />}
        title={
          <Text variant="value">
            {value}{' '}
            <Text variant="detail" color="textSecondary">
              {compact([unit, ...details]).join(' · ')}
            </Text>
          </Text>
        }
        subtitle={`${isolateDirection(kindName)} · ${kind.type === 'sleep' ? time : preventLineBreaks(time)}`}
        note={note}
        accessibilityLabel={compact([kindName, valueText, time, ...details, note]).join(', ')}
        onPress={() => navigation.navigate('ReadingEditor', { readingId: id })}
        control={
          flags.length > 0 && (
            <Touchable
              aria-label={t('readings:thresholds.show', {
                flag: flags.map(({ label }) => label).join(', '),
              })}
              onPress={() => onFlagPress(reading)}
              style={styles.flags}
            >
              {flags.map(({ flag, label }) => (
                <FlagChip key={label} flag={flag} label={label} />
              ))}
            </Touchable>
          )
        }
      />
    </SwipeToDeleteRow>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  flags: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
}));
