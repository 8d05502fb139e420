import pick from 'lodash/pick';

import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import type { MedicineDraft } from '../../medicines/medicine';
import { type DosePreview, previewDoses } from './dosePreview';

/** `null` without a draft, for a paused one, and until the preview is read. */
export function useDosePreview(draft: MedicineDraft | null, dayCount: number): DosePreview | null {
  const regimen = draft?.isActive ? pick(draft, 'id', 'doseAmount', 'schedule') : null;
  const { data } = useDatabaseQuery(
    ['doses', 'preview', regimen, dayCount],
    (database, time) => regimen && previewDoses(database, time, regimen, dayCount),
  );
  return data ?? null;
}
