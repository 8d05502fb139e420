import range from 'lodash/range';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { saveSettings } from '../../../commands/settings/saveSettings';
import { useCommand } from '../../../commands/useCommand';
import {
  DEFAULT_FOLLOW_UP_COUNT,
  FOLLOW_UP_INTERVALS_MINUTES,
  MAX_FOLLOW_UP_COUNT,
} from '../../../features/settings/settings';
import { useSettings } from '../../../features/settings/settingsRepository';
import { useFormatter } from '../../../shared/i18n/localization';
import { Card } from '../../../shared/ui/cards/Card';
import { SwitchRow } from '../../../shared/ui/rows/SwitchRow';
import { ChoiceRow } from '../ChoiceRow';

const FOLLOW_UP_COUNTS = range(1, MAX_FOLLOW_UP_COUNT + 1);

export function FollowUpCard(): ReactNode {
  const { t } = useTranslation('settings');
  const { formatDuration } = useFormatter();
  const { followUpCount, followUpIntervalMinutes } = useSettings();
  const saveChanges = useCommand(saveSettings);
  const isEnabled = followUpCount > 0;
  const formatCount = (count: number): string => t('followUps.times', { count });

  function setEnabled(shouldEnable: boolean): Promise<unknown> {
    // A user who has made this choice needs no offer on Today.
    return saveChanges({
      followUpCount: shouldEnable ? DEFAULT_FOLLOW_UP_COUNT : 0,
      hasOfferedFollowUps: true,
    });
  }

  return (
    <Card variant="list">
      <SwitchRow
        icon={BellPlus}
        title={t('followUps.title')}
        description={t('followUps.description')}
        value={isEnabled}
        onChange={setEnabled}
      />
      {isEnabled && (
        <ChoiceRow<number>
          icon={Timer}
          label={t('followUps.interval')}
          options={FOLLOW_UP_INTERVALS_MINUTES.map(value => ({
            value,
            label: formatDuration(value),
          }))}
          value={followUpIntervalMinutes}
          onChange={value => saveChanges({ followUpIntervalMinutes: value })}
        />
      )}
      {isEnabled && (
        <ChoiceRow
          icon={Repeat}
          label={t('followUps.count')}
          options={FOLLOW_UP_COUNTS.map(value => ({ value, label: formatCount(value) }))}
          value={followUpCount}
          onChange={value => saveChanges({ followUpCount: value })}
        />
      )}
    </Card>
  );
}
