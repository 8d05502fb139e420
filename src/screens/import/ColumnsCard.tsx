import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { type ColumnRole, listAssignableRoles } from '../../features/import/columns/columnRole';
import type { AssignedColumn } from '../../features/import/columns/groupColumns';
import { describeColumn, describeRole, shortenCell } from '../../features/import/describeImport';
import type { ImportPlan, PlannedTable } from '../../features/import/plan/importPlan';
import { useReadingKinds } from '../../features/readings/kinds/kindRepository';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { Icon } from '../../shared/ui/icons/Icon';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { ChoiceSheet } from '../../shared/ui/sheets/ChoiceSheet';
import { Text } from '../../shared/ui/text/Text';

const SHEET_SAMPLE_COUNT = 3;

interface ColumnsCardProps {
  plan: ImportPlan;
  table: PlannedTable;
  onAssign: (columnId: string, role: ColumnRole) => void;
}

export function ColumnsCard({ plan, table, onAssign }: ColumnsCardProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const kinds = useReadingKinds();
  const styles = useStyles();
  const [selectedColumn, setSelectedColumn] = useState<AssignedColumn | null>(null);
  const tableName = (plan.tables.length > 1 && table.title) || plan.fileName;

  function getColumnName({ header, index }: AssignedColumn): string {
    return shortenCell(header) || t('import:columns.unnamed', { number: index + 1 });
  }

  return (
    <>
      <GroupCard title={t('import:columns.title')} subtitle={shortenCell(tableName)} hasDividers>
        {table.columns.map(column => (
          <View key={column.id} style={styles.row}>
            <ItemRow
              leading={null}
              title={getColumnName(column)}
              subtitle={shortenCell(column.samples[0] ?? '')}
              trailing={
                <View style={styles.role}>
                  <Text
                    variant="label"
                    color={column.role === 'ignored' ? 'textSecondary' : 'accent'}
                    style={styles.roleText}
                  >
                    {describeColumn(column, plan, localization)}
                  </Text>
                  <Icon icon={ChevronRight} color="iconMuted" size={20} />
                </View>
              }
              onPress={() => setSelectedColumn(column)}
            />
          </View>
        ))}
      </GroupCard>
      {selectedColumn && (
        <ChoiceSheet
          isOpen
          title={t('import:columns.question', { name: getColumnName(selectedColumn) })}
          message={selectedColumn.samples.slice(0, SHEET_SAMPLE_COUNT).map(shortenCell).join(' · ')}
          options={listAssignableRoles(selectedColumn, kinds).map(role => ({
            value: role,
            label: describeRole(role, kinds, localization),
            description: role === 'kind:bp' ? t('import:columns.pressureHint') : undefined,
          }))}
          value={selectedColumn.role}
          onChange={role => onAssign(selectedColumn.id, role)}
          onClose={() => setSelectedColumn(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  // Aligns a row that has no shape with the group's title.
  row: { paddingStart: spacing.xs },
  role: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    marginStart: 'auto',
  },
  roleText: { flexShrink: 1 },
}));
