import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import {
  formatCategoryNumbers,
  formatCategoryUnit,
  formatReading,
  formatReadingDetail,
  formatReadingTime,
} from '../../features/readings/formatReading';
import type { Reading } from '../../features/readings/reading';
import { getReadingFlag } from '../../features/readings/readingFlag';
import { useReadingLocalization } from '../../features/readings/useReadingLocalization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { GradientShape } from '../../shared/ui/graphics/GradientShape';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { SwipeToDeleteRow } from '../../shared/ui/rows/SwipeToDeleteRow';
import { Text } from '../../shared/ui/text/Text';
import { CATEGORY_APPEARANCES } from './categoryAppearances';
import { FlagChip } from './FlagChip';
import { useDeleteReading } from './useDeleteReading';

interface ReadingRowProps {
  reading: Reading;
  /** Opens the `ThresholdsSheet`. */
  onFlagPress: (reading: Reading) => void;
}

/** A press opens the editor, and a swipe deletes the reading. */
export function ReadingRow({ reading, onFlagPress }: ReadingRowProps): ReactNode {
  const localization = useReadingLocalization();
  const { t } = localization;
  const navigation = useRootNavigation();
  const deleteWithUndo = useDeleteReading();

  const { id, category, note } = reading;
  const categoryName = t(`readings:category.${category}`);
  const value = formatReading(reading, localization);
  const flag = getReadingFlag(reading);
  const details = compact([
    formatReadingTime(reading, localization),
    formatReadingDetail(reading, localization),
  ]);
  const title =
    category === 'sleep' ? (
      value
    ) : (
      <>
        {formatCategoryNumbers(category, reading, localization)}{' '}
        <Text variant="detail" color="textSecondary">
          {formatCategoryUnit(category, localization)}
        </Text>
      </>
    );

  return (
    <SwipeToDeleteRow
      itemKey={id}
      deleteLabel={t('readings:deleteLabel', { category: categoryName, value })}
      onDelete={() => deleteWithUndo(reading)}
    >
      <ItemRow
        leading={<GradientShape shape="circle" {...CATEGORY_APPEARANCES[category]} />}
        title={<Text variant="value">{title}</Text>}
        subtitle={details.join(' · ')}
        note={note}
        accessibilityLabel={compact([categoryName, value, ...details, note]).join(', ')}
        onPress={() => navigation.navigate('ReadingEditor', { readingId: id })}
        control={
          <FlagChip
            flag={flag}
            accessibilityLabel={t('readings:thresholds.show', { flag: t(`readings:flag.${flag}`) })}
            onPress={() => onFlagPress(reading)}
          />
        }
      />
    </SwipeToDeleteRow>
  );
}
