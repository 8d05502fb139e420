import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditorSource } from '../../features/medicines/editor/editorSource';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { EditorNavigator } from './EditorNavigator';

export function MedicineEditorScreen({
  route,
}: RootScreenProps<'MedicineEditor' | 'ChangeEditor'>): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const target = route.params ?? null;
  const query = useEditorSource(target);

  // Outside `QueryView`, so that a later read that fails cannot unmount the form.
  if (query.data) {
    return <EditorNavigator source={query.data} />;
  }
  return (
    <FormScreen title={t(target === null ? 'newTitle' : 'editTitle')}>
      <QueryView query={query}>{() => null}</QueryView>
    </FormScreen>
  );
}
