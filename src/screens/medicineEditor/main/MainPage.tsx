import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../shared/i18n/FormatterContext';
import { Button } from '../../../shared/ui/buttons/Button';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { useIsTextLarge } from '../../../shared/ui/layout/useIsTextLarge';
import { useEditorForm } from '../form/editorForm';
import { EditorPage } from '../form/EditorPage';
import { ScheduleSummary } from '../preview/ScheduleSummary';
import { UpcomingDoses } from '../preview/UpcomingDoses';
import { DetailsCard } from './DetailsCard';
import { NotesCard } from './NotesCard';
import { OptionsCard } from './OptionsCard';
import { SavedMedicineActions } from './SavedMedicineActions';
import { ScheduleCard } from './ScheduleCard';
import { SupplyUsageNotice } from './SupplyUsageNotice';

export function MainPage(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { saved, submitForm, isSubmitting } = useEditorForm();
  const { formatDate } = useFormatter();
  const isTextLarge = useIsTextLarge();

  return (
    <EditorPage
      title={t(saved === null ? 'newTitle' : 'editTitle')}
      footer={
        <>
          {!isTextLarge && <ScheduleSummary />}
          <Button label={t('save')} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      {saved?.isVersionPlanned && (
        <Notice
          icon={CalendarClock}
          message={t('plannedChange', { date: formatDate(saved.version.effectiveDate, 'long') })}
        />
      )}
      <DetailsCard />
      <SupplyUsageNotice />
      <ScheduleCard />
      {/* In the footer, large text would leave no room for the form. */}
      {isTextLarge && <ScheduleSummary />}
      <NotesCard />
      <OptionsCard />
      <UpcomingDoses initialDayCount={3} />
      {saved && !saved.isVersionPlanned && <SavedMedicineActions medicine={saved} />}
    </EditorPage>
  );
}
