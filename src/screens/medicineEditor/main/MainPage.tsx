import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/ui/buttons/Button';
import { SegmentedControl } from '../../../shared/ui/choices/SegmentedControl';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { useIsTextLarge } from '../../../shared/ui/layout/useIsTextLarge';
import { useEditorForm } from '../form/editorForm';
import { EditorPage } from '../form/EditorPage';
import { OverviewCards } from '../overview/OverviewCards';
import { ScheduleSummary } from '../preview/ScheduleSummary';
import { UpcomingDoses } from '../preview/UpcomingDoses';
import { ChangeNotice } from './ChangeNotice';
import { DetailsCard } from './DetailsCard';
import { NotesCard } from './NotesCard';
import { OptionsCard } from './OptionsCard';
import { SavedMedicineActions } from './SavedMedicineActions';
import { ScheduleCard } from './ScheduleCard';
import { SupplyUsageNotice } from './SupplyUsageNotice';

const SEGMENTS = ['details', 'overview'] as const;
/** The header does not scroll, so a longer name would leave little room for the form. */
const MAX_TITLE_LENGTH = 20;

export function MainPage(): ReactNode {
  const { t } = useTranslation(['medicineEditor', 'medicineOverview']);
  const { saved, hasChanges, submitForm, isSubmitting } = useEditorForm();
  const isTextLarge = useIsTextLarge();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('details');
  const hasNameAsTitle = saved !== null && saved.name.length <= MAX_TITLE_LENGTH;
  const genericTitle = t(saved === null ? 'newTitle' : 'editTitle');
  const title = hasNameAsTitle ? saved.name : genericTitle;
  const editsMedicine = saved?.editScope === 'medicine';
  const segmentedControl = editsMedicine && (
    <SegmentedControl
      label={t('medicineOverview:segment.label')}
      options={SEGMENTS.map(value => ({ value, label: t(`medicineOverview:segment.${value}`) }))}
      value={segment}
      onChange={setSegment}
    />
  );

  if (editsMedicine && segment === 'overview') {
    return (
      <EditorPage title={title} footer={null}>
        {segmentedControl}
        {hasChanges && <Notice icon={PencilLine} message={t('medicineOverview:unsavedEdits')} />}
        <OverviewCards medicineId={saved.id} showsName={!hasNameAsTitle} />
      </EditorPage>
    );
  }
  return (
    <EditorPage
      title={title}
      footer={
        <>
          {!isTextLarge && <ScheduleSummary />}
          <Button label={t('save')} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      {segmentedControl}
      {saved && !editsMedicine && <ChangeNotice saved={saved} />}
      <DetailsCard />
      <SupplyUsageNotice />
      <ScheduleCard />
      {/* In the footer, large text would leave no room for the form. */}
      {isTextLarge && <ScheduleSummary />}
      <NotesCard />
      <OptionsCard />
      <UpcomingDoses initialDayCount={3} />
      {editsMedicine && <SavedMedicineActions medicine={saved} />}
    </EditorPage>
  );
}
