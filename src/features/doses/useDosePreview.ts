import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import { type DosePreview, previewDoses, type PreviewedDraft } from './dosePreview';

/** `undefined` until the preview is read. */
export function useDosePreview(
  { id, doseAmount, schedule }: PreviewedDraft,
  dayCount: number,
): DosePreview | undefined {
  const draft = { id, doseAmount, schedule };
  return useDatabaseQuery(['doses', 'preview', draft, dayCount], (database, time) =>
    previewDoses(database, time, draft, dayCount),
  ).data;
}
