import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditorForm } from '../form/EditorFormContext';
import { EditorPage } from '../form/EditorPage';
import { ComingDoses } from '../preview/ComingDoses';
import { ScheduleSummary } from '../preview/ScheduleSummary';
import { DetailsCard } from './DetailsCard';
import { NotesCard } from './NotesCard';
import { OptionsCard } from './OptionsCard';
import { SavedMedicineActions } from './SavedMedicineActions';
import { ScheduleCard } from './ScheduleCard';
import { SupplyUsageNotice } from './SupplyUsageNotice';

export function MainPage(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { saved, submit, isSubmitting } = useEditorForm();
  return (
    <EditorPage
      title={t(saved === null ? 'newTitle' : 'editTitle')}
      submitAction={{ label: t('save'), onPress: submit }}
      isSubmitting={isSubmitting}
    >
      <DetailsCard />
      <SupplyUsageNotice />
      <ScheduleCard />
      <ScheduleSummary />
      <OptionsCard />
      <NotesCard />
      <ComingDoses initialDayCount={3} />
      {saved && <SavedMedicineActions medicine={saved} />}
    </EditorPage>
  );
}
