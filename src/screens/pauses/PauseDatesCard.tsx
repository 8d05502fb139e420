import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PauseRequest } from '../../features/doses/pausing/pauseRequest';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { addDays } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { Card } from '../../shared/ui/cards/Card';
import { Text } from '../../shared/ui/text/Text';
import { ResumeDateRow } from '../../widgets/regimenChange/ResumeDateRow';
import { StartChips } from '../../widgets/regimenChange/StartChips';

interface PauseDatesCardProps {
  request: PauseRequest;
  onChange: (dates: Pick<PauseRequest, 'start' | 'resumeDate'>) => void;
}

export function PauseDatesCard({
  request: { mode, start, resumeDate },
  onChange,
}: PauseDatesCardProps): ReactNode {
  const { t, formatter } = useLocalization();
  const today = useToday();
  const styles = useStyles();
  const title = t(`regimenChange:title.${mode}`);
  const startDate = start === 'now' ? null : (start?.localDate ?? null);
  const startBounds =
    mode === 'resume'
      ? { minimumDate: today }
      : { maximumDate: resumeDate === null ? undefined : addDays(resumeDate, -1) };

  return (
    <Card>
      <Text role="heading" variant="bodyStrong" style={styles.inset}>
        {title}
      </Text>
      <StartChips
        label={title}
        startDate={startDate}
        bounds={startBounds}
        today={today}
        onChange={chosenStart => onChange({ start: chosenStart, resumeDate })}
      />
      {mode === 'pause' && (
        <View>
          <ResumeDateRow
            value={resumeDate}
            minimumDate={addDays(startDate ?? today, 1)}
            onChange={date => onChange({ start, resumeDate: date })}
          />
          {(resumeDate === null || resumeDate > today) && (
            <Text variant="detail" color="textSecondary" style={styles.inset}>
              {resumeDate === null
                ? t('regimenChange:summary.untilResumed')
                : t('pauses:resumesAutomatically', {
                    date: formatter.formatShortDate(resumeDate, today),
                  })}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  inset: { paddingHorizontal: spacing.xs },
}));
