import compact from 'lodash/compact';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { confirmClock } from '../../commands/doses/refreshDoseEvents';
import { openSystemSettings } from '../../commands/settings/openSystemSettings';
import { useCommand } from '../../commands/useCommand';
import {
  setClockQuestionDismissed,
  useClockQuestion,
  useIsClockQuestionDismissed,
} from '../../features/doses/clock/clockQuestion';
import { useFormatter } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';
import { Text } from '../../shared/ui/text/Text';

/** Opens by itself while the clock is behind the user's latest save or record. */
export function ClockQuestionSheet(): ReactNode {
  const { t } = useTranslation('clock');
  const { formatDate, formatTime } = useFormatter();
  const styles = useStyles();
  const dispatch = useDispatch();
  const question = useClockQuestion();
  const isDismissed = useIsClockQuestionDismissed();
  const acceptClock = useCommand(confirmClock);
  const openSettings = useCommand(openSystemSettings);
  const isAsked = question !== null;

  // A dismissal lasts only while `isAsked`.
  useEffect(() => {
    if (!isAsked) {
      dispatch(setClockQuestionDismissed(false));
    }
  }, [dispatch, isAsked]);

  if (question === null) {
    return null;
  }
  const { now, lastWrite, postdatedRecordCount } = question;
  return (
    <ConfirmSheet
      isOpen={!isDismissed}
      onClose={() => dispatch(setClockQuestionDismissed(true))}
      title={t('title')}
      actions={[
        { label: t('confirm'), variant: 'tinted', onPress: () => acceptClock() },
        { label: t('deny'), variant: 'tinted', onPress: () => openSettings('dateAndTime') },
      ]}
      cancelLabel={t('dismiss')}
    >
      <View accessible role="group" style={styles.clock}>
        <Text variant="headline" isCentered>
          {formatDate(now.localDate, 'long')}
        </Text>
        <Text variant="heading" color="textSecondary" isCentered>
          {formatTime(now.localTime)}
        </Text>
      </View>
      <Text color="textSecondary" style={styles.message}>
        {compact([
          t('message', {
            date: formatDate(lastWrite.localDate, 'long'),
            time: formatTime(lastWrite.localTime),
          }),
          postdatedRecordCount > 0 && t('movedRecords', { count: postdatedRecordCount }),
        ]).join(' ')}
      </Text>
    </ConfirmSheet>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  clock: {
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.warningSubtle,
  },
  message: { paddingHorizontal: spacing.xs },
}));
