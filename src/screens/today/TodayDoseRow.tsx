import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DoseListItem } from '../../features/doses/doseListItems';
import { useFormatter } from '../../shared/i18n/FormatterContext';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Button } from '../../shared/ui/buttons/Button';
import { Icon } from '../../shared/ui/icons/Icon';
import { WrappingRow } from '../../shared/ui/layout/WrappingRow';
import { Text } from '../../shared/ui/text/Text';
import { ChangedDoseNotice } from '../../widgets/doses/ChangedDoseNotice';
import { DoseRow } from '../../widgets/doses/DoseRow';
import type { DoseActions } from './useDoseActions';

interface TodayDoseRowProps {
  ref?: Ref<View>;
  dose: DoseListItem;
  isHighlighted: boolean;
  actions: DoseActions;
}

export const TodayDoseRow = memo(function TodayDoseRow({
  ref,
  dose,
  isHighlighted,
  actions,
}: TodayDoseRowProps): ReactNode {
  const { t } = useTranslation('today');
  const { formatTime } = useFormatter();
  const styles = useStyles();
  const labelValues = { name: dose.medicineName, time: formatTime(dose.localTime) };

  const footer = dose.resolution === null && (
    <>
      {dose.changedDose && <ChangedDoseNotice changedDose={dose.changedDose} />}
      <WrappingRow>
        <Button
          variant="muted"
          isCompact
          label={t('skip')}
          accessibilityLabel={t('skipLabel', labelValues)}
          onPress={() => actions.skipDose(dose)}
        />
        <Button
          variant="tinted"
          isCompact
          icon={Check}
          label={t('take')}
          accessibilityLabel={t('takeLabel', labelValues)}
          onPress={() => actions.takeDoses([dose])}
        />
      </WrappingRow>
    </>
  );

  return (
    <View ref={ref} collapsable={false}>
      {isHighlighted && (
        <>
          <View style={styles.outline} />
          <View style={styles.highlightLabel}>
            <Icon icon={BellRing} color="accent" size={16} strokeWidth={2.2} />
            <Text variant="captionStrong" color="accent">
              {t('fromReminder')}
            </Text>
          </View>
        </>
      )}
      <DoseRow dose={dose} onPress={actions.openDose} showsInstructions footer={footer} />
    </View>
  );
});

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  outline: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    start: spacing.xs,
    end: spacing.xs,
    borderWidth: 2,
    borderColor: colors.focusRing,
    borderRadius: radius.control,
  },
  highlightLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
  },
}));
