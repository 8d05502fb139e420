import type { ReactNode } from 'react';

import { useMedicineOverviews } from '../../../features/doses/medicineOverviews';
import { QueryView } from '../../../shared/ui/feedback/QueryView';
import { RecentWeeksCard } from './RecentWeeksCard';
import { SummaryCard } from './SummaryCard';
import { TimelineCard } from './TimelineCard';

interface OverviewCardsProps {
  medicineId: string;
}

/** Shows the stored medicine, without the editor's unsaved edits. */
export function OverviewCards({ medicineId }: OverviewCardsProps): ReactNode {
  const query = useMedicineOverviews();
  const overview = query.data?.find(({ medicine }) => medicine.id === medicineId);

  return (
    <QueryView query={query}>
      {() =>
        overview && (
          <>
            <SummaryCard overview={overview} />
            <RecentWeeksCard medicineId={medicineId} />
            <TimelineCard overview={overview} />
          </>
        )
      }
    </QueryView>
  );
}
