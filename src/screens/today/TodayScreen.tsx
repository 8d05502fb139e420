import { type ReactNode, useState } from 'react';

import { useTodayOverview } from '../../features/doses/today/useTodayOverview';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { GradientHeaderScreen } from '../../shared/ui/layout/GradientHeaderScreen';
import { DoseSheet } from '../../widgets/doses/DoseSheet';
import { DoseWarningSheet } from '../../widgets/doses/DoseWarningSheet';
import { RefillNotices } from '../../widgets/medicines/RefillNotices';
import { LogReadingShortcut } from '../../widgets/readings/LogReadingShortcut';
import { FollowUpOffer } from '../../widgets/reminders/FollowUpOffer';
import { ReminderBanners } from '../../widgets/reminders/ReminderBanners';
import { DoseSections } from './DoseSections';
import { Greeting } from './Greeting';
import { HeaderCard } from './HeaderCard';
import { TouchBlocker } from './TouchBlocker';
import { TravelGapNotice } from './TravelGapNotice';
import { useDoseActions } from './useDoseActions';
import { useNotificationHighlight } from './useNotificationHighlight';

export function TodayScreen(): ReactNode {
  const highlight = useNotificationHighlight();
  const query = useTodayOverview(highlight.doseEventIds);
  const [openDoseId, setOpenDoseId] = useState<string | null>(null);
  const { actions, isTouchBlocked, warningSheetProps } = useDoseActions(setOpenDoseId);
  const overview = query.isSuccess ? query.data : null;

  const header = (
    <TouchBlocker ref={highlight.originRef} isActive={isTouchBlocked}>
      <Greeting progress={overview?.progress} />
      {overview && <HeaderCard overview={overview} onTake={actions.takeDoses} />}
    </TouchBlocker>
  );

  return (
    <GradientHeaderScreen header={header} scrollRef={highlight.scrollRef}>
      <TouchBlocker isActive={isTouchBlocked}>
        <ReminderBanners />
        {overview && <TravelGapNotice notices={overview.travelNotices} />}
        <RefillNotices />
        <FollowUpOffer />
        <LogReadingShortcut />
        <QueryView query={query}>
          {data => (
            <DoseSections
              overview={data}
              actions={actions}
              highlightedIds={highlight.doseEventIds}
              highlightedRowRef={highlight.rowRef}
            />
          )}
        </QueryView>
      </TouchBlocker>
      <DoseSheet doseEventId={openDoseId} onClose={() => setOpenDoseId(null)} />
      <DoseWarningSheet {...warningSheetProps} />
    </GradientHeaderScreen>
  );
}
