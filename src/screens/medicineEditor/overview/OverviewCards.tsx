import type { ReactNode } from 'react';

import { useMedicineOverview } from '../../../features/doses/medicineOverviews';
import { QueryView } from '../../../shared/ui/feedback/QueryView';
import { RecentWeeksCard } from './RecentWeeksCard';
import { SummaryCard } from './SummaryCard';
import { TimelineCard } from './TimelineCard';

interface OverviewCardsProps {
  medicineId: string;
  /** Set it if the screen's title is not the medicine's name. */
  showsName: boolean;
}

/** Shows the stored medicine, without the editor's unsaved edits. */
export function OverviewCards({ medicineId, showsName }: OverviewCardsProps): ReactNode {
  const query = useMedicineOverview(medicineId);

  return (
    <QueryView query={query}>
      {overview =>
        overview && (
          <>
            <SummaryCard overview={overview} showsName={showsName} />
            <RecentWeeksCard medicineId={medicineId} />
            <TimelineCard overview={overview} />
          </>
        )
      }
    </QueryView>
  );
}
