import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useTodayOverview } from '../../features/doses/today/useTodayOverview';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { GradientHeaderScreen } from '../../shared/ui/layout/GradientHeaderScreen';
import { ClockNotice } from '../../widgets/clock/ClockNotice';
import { DoseSheet } from '../../widgets/doses/DoseSheet';
import { DoseWarningSheet } from '../../widgets/doses/DoseWarningSheet';
import { RefillNotices } from '../../widgets/medicines/RefillNotices';
import { LogReadingShortcut } from '../../widgets/readings/LogReadingShortcut';
import { FollowUpOffer } from '../../widgets/reminders/FollowUpOffer';
import { ReminderBanners } from '../../widgets/reminders/ReminderBanners';
import { DoseSections } from './DoseSections';
import { Greeting } from './Greeting';
import { HeaderCard } from './HeaderCard';
import { TravelGapNotice } from './TravelGapNotice';
import { useDoseActions } from './useDoseActions';
import { useNotificationHighlight } from './useNotificationHighlight';

export function TodayScreen(): ReactNode {
  const highlight = useNotificationHighlight();
  const query = useTodayOverview(highlight.doseEventIds);
  const [openDoseId, setOpenDoseId] = useState<string | null>(null);
  const { actions, warningSheetProps } = useDoseActions(setOpenDoseId);
  const overview = query.isSuccess ? query.data : null;

  const header = (
    <>
      <View ref={highlight.originRef} collapsable={false}>
        <Greeting progress={overview?.progress} />
      </View>
      {overview && <HeaderCard overview={overview} onTake={actions.takeDoses} />}
    </>
  );

  return (
    <GradientHeaderScreen header={header} scrollRef={highlight.scrollRef}>
      <ReminderBanners />
      <ClockNotice />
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
      <DoseSheet doseEventId={openDoseId} onClose={() => setOpenDoseId(null)} />
      <DoseWarningSheet {...warningSheetProps} />
    </GradientHeaderScreen>
  );
}
