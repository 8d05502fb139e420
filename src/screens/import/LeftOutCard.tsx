import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { describeProblem } from '../../features/import/describeImport';
import {
  countRows,
  groupSkippedEntries,
  type RowRange,
  type SkippedGroup,
} from '../../features/import/plan/groupSkippedEntries';
import type { SkippedEntry } from '../../features/import/plan/importPlan';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Button } from '../../shared/ui/buttons/Button';
import { DividedList } from '../../shared/ui/cards/DividedList';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { ListRow } from '../../shared/ui/rows/ListRow';
import { BottomSheet } from '../../shared/ui/sheets/BottomSheet';

const PAGE_LENGTH = 50;

interface LeftOutCardProps {
  entries: SkippedEntry[];
}

/** Counts what is left out. Each count opens the list of its rows and their reasons. */
export function LeftOutCard({ entries }: LeftOutCardProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const styles = useStyles();
  const groups = useMemo(() => groupSkippedEntries(entries), [entries]);
  const rowCount = useMemo(() => countRows(entries), [entries]);
  const [sheet, setSheet] = useState<{ group: SkippedGroup; visibleCount: number } | null>(null);

  function describeRows({ firstEntry: { rowNumber }, lastRowNumber }: RowRange): string {
    return rowNumber === lastRowNumber
      ? t('import:leftOut.row', { rowNumber })
      : t('import:leftOut.rows', { rowNumber, lastRowNumber });
  }

  function describeGroup({ name, count }: SkippedGroup): string {
    return t(`import:leftOut.${name}`, { count });
  }

  function describeFirstProblem({ name, ranges: [range] }: SkippedGroup): string | undefined {
    return name === 'unreadable' && range
      ? t('import:leftOut.example', {
          rows: describeRows(range),
          reason: describeProblem(range.firstEntry, localization),
        })
      : undefined;
  }

  return (
    <GroupCard
      title={t('import:leftOut.title')}
      subtitle={t('import:leftOut.rowCount', { count: rowCount })}
    >
      <View style={styles.rows}>
        <DividedList>
          {groups.map(group => (
            <ListRow
              key={group.name}
              title={describeGroup(group)}
              description={describeFirstProblem(group)}
              onPress={() => setSheet({ group, visibleCount: PAGE_LENGTH })}
            />
          ))}
        </DividedList>
      </View>
      {sheet && (
        <BottomSheet
          isOpen
          title={describeGroup(sheet.group)}
          onClose={() => setSheet(null)}
          footer={
            <Button variant="muted" label={t('common:close')} onPress={() => setSheet(null)} />
          }
        >
          <DividedList>
            {sheet.group.ranges.slice(0, sheet.visibleCount).map((range, index) => (
              <ListRow
                key={index}
                title={describeRows(range)}
                description={describeProblem(range.firstEntry, localization)}
              />
            ))}
          </DividedList>
          {sheet.group.ranges.length > sheet.visibleCount && (
            <Button
              variant="text"
              label={t('import:showMore')}
              onPress={() => setSheet({ ...sheet, visibleCount: sheet.visibleCount + PAGE_LENGTH })}
            />
          )}
        </BottomSheet>
      )}
    </GroupCard>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  rows: { paddingHorizontal: spacing.lg },
}));
