import compact from 'lodash/compact';

import type { Localization } from '../../../shared/i18n/localization';
import type { LocalDate } from '../../../shared/time/localDate';
import { describeRegimenDose, describeTiming } from './describeRegimen';
import type { TimelineEntry } from './timeline';

interface EntryTexts {
  title: string;
  date: string;
  details: string[];
}

function describeResumeDate(
  resumeDate: LocalDate,
  today: LocalDate,
  { t, formatter }: Localization,
): string {
  const date = formatter.formatShortDate(resumeDate, today);
  return t(resumeDate > today ? 'pauses:resumesOn' : 'pauses:resumedOn', { date });
}

export function describeTimelineEntry(
  entry: TimelineEntry,
  today: LocalDate,
  localization: Localization,
): EntryTexts {
  const { t, formatter } = localization;
  const isPlanned = entry.phase === 'planned';
  const plainDate = formatter.formatShortDate(entry.localDate, today);
  const date = {
    planned: t('medicineOverview:timeline.from', { date: plainDate }),
    current: t('medicineOverview:timeline.since', { date: plainDate }),
    past: plainDate,
  }[entry.phase];

  switch (entry.kind) {
    case 'version': {
      const { version, isCreation } = entry;
      const dose = describeRegimenDose(version, localization);
      return {
        title: isPlanned ? t('medicineOverview:timeline.planned', { dose }) : dose,
        date,
        details: compact([
          version.schedule === null
            ? t('medicineOverview:timeline.amountOnly')
            : describeTiming(version, localization),
          isCreation && t('medicineOverview:timeline.added'),
        ]),
      };
    }
    case 'pause':
      return {
        title: t(
          isPlanned ? 'medicineOverview:timeline.plannedPause' : 'medicineOverview:status.paused',
        ),
        date,
        details: compact([
          entry.pause.endDate === null && t('pauses:noEnd'),
          entry.resumeDate && describeResumeDate(entry.resumeDate, today, localization),
        ]),
      };
    case 'end':
      return { title: t('medicineOverview:timeline.lastDay'), date: plainDate, details: [] };
  }
}
