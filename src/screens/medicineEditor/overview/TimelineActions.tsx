import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cancelPlannedChange } from '../../../commands/medicines/saveMedicine';
import { useCommand } from '../../../commands/useCommand';
import type { Medicine } from '../../../features/medicines/medicine';
import type { TimelineEntry } from '../../../features/medicines/regimen/timeline';
import { useFormatter } from '../../../shared/i18n/localization';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { useToday } from '../../../shared/time/useClock';
import { TextButton } from '../../../shared/ui/buttons/TextButton';
import type { Action } from '../../../shared/ui/buttons/Touchable';
import { ConfirmSheet } from '../../../shared/ui/sheets/ConfirmSheet';
import { showToast } from '../../../shared/ui/toasts/showToast';
import { PauseEndSheet } from './PauseEndSheet';

interface TimelineActionsProps {
  medicine: Medicine;
  entry: TimelineEntry;
  /** Names `entry` in each button's accessibility label. */
  entryLabel: string;
}

/** The buttons of a planned version, or of a pause that is not over. */
export function TimelineActions({ medicine, entry, entryLabel }: TimelineActionsProps): ReactNode {
  const { t } = useTranslation(['medicineOverview', 'pauses']);
  const { formatShortDate } = useFormatter();
  const navigation = useRootNavigation();
  const today = useToday();
  const styles = useStyles();
  const runCancel = useCommand(cancelPlannedChange);
  const [openSheet, setOpenSheet] = useState<'cancel' | 'pauseEnd' | null>(null);

  if (
    entry.kind === 'end' ||
    entry.phase === 'past' ||
    (entry.kind === 'version' && !entry.isEditable)
  ) {
    return null;
  }
  const { id, kind } = entry;
  const medicineId = medicine.id;
  const actions: Action[] = [
    kind === 'version'
      ? {
          label: t('actions.edit'),
          onPress: () => navigation.navigate('ChangeEditor', { medicineId, plannedVersionId: id }),
        }
      : { label: t('actions.changeEnd'), onPress: () => setOpenSheet('pauseEnd') },
    entry.phase === 'planned'
      ? { label: t(`cancel.${kind}.action`), onPress: () => setOpenSheet('cancel') }
      : {
          label: t('pauses:resume.action'),
          onPress: () => navigation.navigate('PauseMedicines', { mode: 'resume', medicineId }),
        },
  ];

  async function cancelEntry(): Promise<void> {
    if ((await runCancel(medicineId, id)).isSuccess) {
      showToast({ message: t(`cancel.${kind}.done`) });
    }
  }

  return (
    <View style={styles.actions}>
      {actions.map(action => (
        <TextButton
          key={action.label}
          {...action}
          accessibilityLabel={t('actions.label', { action: action.label, entry: entryLabel })}
        />
      ))}
      <ConfirmSheet
        isOpen={openSheet === 'cancel'}
        onClose={() => setOpenSheet(null)}
        title={t(`cancel.${kind}.title`, { date: formatShortDate(entry.localDate, today) })}
        message={t(`cancel.${kind}.message`)}
        actions={[{ label: t(`cancel.${kind}.action`), variant: 'danger', onPress: cancelEntry }]}
        cancelLabel={t('cancel.keep')}
      />
      {openSheet === 'pauseEnd' && entry.kind === 'pause' && (
        <PauseEndSheet medicine={medicine} pause={entry.pause} onClose={() => setOpenSheet(null)} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: -spacing.sm,
    marginTop: -spacing.xs,
  },
}));
