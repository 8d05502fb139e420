import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  setClockQuestionDismissed,
  useClockQuestion,
} from '../../features/doses/clock/clockQuestion';
import { Notice } from '../../shared/ui/feedback/Notice';

/** Reopens `ClockQuestionSheet` after the user has dismissed it. */
export function ClockNotice(): ReactNode {
  const { t } = useTranslation('clock');
  const dispatch = useDispatch();

  if (useClockQuestion() === null) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={CalendarClock}
      message={t('notice')}
      actions={[{ label: t('review'), onPress: () => dispatch(setClockQuestionDismissed(false)) }]}
    />
  );
}
