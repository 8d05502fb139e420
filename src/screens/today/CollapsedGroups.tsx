import countBy from 'lodash/countBy';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DoseStatus } from '../../features/doses/doseEvent';
import { type Localization, useLocalization } from '../../shared/i18n/localization';
import { TONE_COLORS } from '../../shared/theme/colors';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useToday } from '../../shared/time/useClock';
import { Touchable } from '../../shared/ui/buttons/Touchable';
import { Icon } from '../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';
import { STATUS_APPEARANCE } from '../../widgets/doses/DoseStatusChip';
import { formatGroupTitle } from './OpenGroupHeader';
import { ShapeStack } from './ShapeStack';
import type { TodayGroup } from './todayGroups';

const SHAPE_SIZE = 28;

/** A summary names the first of these that its group has, before any reading or taken dose. */
const EXCEPTION_STATUSES = ['missed', 'earlier', 'skipped'] as const;

function summarizeGroup(
  { doses, readings }: TodayGroup,
  { t }: Localization,
): { status: DoseStatus; text: string } {
  const counts = countBy(doses, dose => dose.status);
  const status = EXCEPTION_STATUSES.find(candidate => candidate in counts);
  const incompleteCount = readings.filter(({ reading }) => reading === null).length;
  if (status === undefined && incompleteCount > 0) {
    return {
      status: 'pending',
      text: t('today:summary.incompleteReadings', { count: incompleteCount }),
    };
  }
  if (doses.length === 0) {
    return { status: 'taken', text: t('today:readingCount', { count: readings.length }) };
  }
  if (status === undefined) {
    return { status: 'taken', text: t('today:summary.taken', { doseCount: counts.taken ?? 0 }) };
  }
  const doseCount = counts[status] ?? 0;
  const countText =
    doseCount === doses.length
      ? doseCount
      : t('today:summary.partOfGroup', { doseCount, totalCount: doses.length });
  return { status, text: t(`today:summary.${status}`, { doseCount: countText }) };
}

interface CollapsedGroupProps {
  group: TodayGroup;
  /** Shares its line with another group. */
  isNarrow: boolean;
  onExpand: () => void;
}

function CollapsedGroup({ group, isNarrow, onExpand }: CollapsedGroupProps): ReactNode {
  const localization = useLocalization();
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  const title = formatGroupTitle(group, today, localization);
  const summary = summarizeGroup(group, localization);
  const { icon, tone } = STATUS_APPEARANCE[summary.status];
  const color = TONE_COLORS[tone].foreground;

  return (
    <Touchable
      aria-label={localization.t('common:labelWithValue', { label: title, value: summary.text })}
      aria-expanded={false}
      onPress={onExpand}
      style={[styles.group, isNarrow && styles.narrowGroup]}
    >
      <View style={[styles.texts, !isNarrow && styles.wideTexts]}>
        <Text variant={isNarrow ? 'labelStrong' : 'bodyStrong'}>{title}</Text>
        <View style={styles.summary}>
          <Icon icon={icon} color={color} size={15} strokeWidth={2.2} />
          <Text variant={isNarrow ? 'caption' : 'label'} color={color}>
            {summary.text}
          </Text>
        </View>
      </View>
      {!isTextLarge && !isNarrow && <ShapeStack doses={group.doses} size={SHAPE_SIZE} />}
      <Icon icon={ChevronDown} color="iconMuted" size={20} />
    </Touchable>
  );
}

interface CollapsedGroupsProps {
  groups: TodayGroup[];
  onExpand: (groupKey: string) => void;
}

/** One line of collapsed groups, which stack at large text. */
export function CollapsedGroups({ groups, onExpand }: CollapsedGroupsProps): ReactNode {
  const isSideBySide = !useIsTextLarge() && groups.length > 1;
  const styles = useStyles();

  return (
    <View style={[styles.groups, isSideBySide && styles.sideBySide]}>
      {groups.map(group => (
        <CollapsedGroup
          key={group.key}
          group={group}
          isNarrow={isSideBySide}
          onExpand={() => onExpand(group.key)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes, spacing }) => ({
  groups: { gap: spacing.sm, paddingBottom: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.xl,
    paddingEnd: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.groupHeader,
  },
  narrowGroup: {
    flex: 1,
    gap: 0,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  wideTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
}));
