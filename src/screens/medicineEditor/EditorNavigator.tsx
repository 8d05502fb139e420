import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { EditorSource } from '../../features/medicines/editor/editorSource';
import { pickUnit } from '../../features/medicines/editor/unitChanges';
import { DiscardChangesGuard } from '../../shared/ui/navigation/DiscardChangesGuard';
import { RegimenChangeSheet } from '../../widgets/regimenChange/RegimenChangeSheet';
import { EditorFormContext, useEditorFormState } from './form/editorForm';
import type { EditorParamList } from './form/editorSections';
import { useSaveFlow } from './form/useSaveFlow';
import { MainPage } from './main/MainPage';
import { PillCountSheet } from './PillCountSheet';
import { AsNeededPage } from './sections/AsNeededPage';
import { CyclePage } from './sections/CyclePage';
import { MonthlyPage } from './sections/MonthlyPage';
import { SupplyPage } from './sections/SupplyPage';
import { TaperPage } from './sections/TaperPage';
import { TimeAmountsPage } from './sections/TimeAmountsPage';
import { WeekdayAmountsPage } from './sections/WeekdayAmountsPage';
import { WeeklyPage } from './sections/WeeklyPage';

const Stack = createNativeStackNavigator<EditorParamList>();

interface EditorNavigatorProps {
  source: EditorSource;
}

export function EditorNavigator({ source }: EditorNavigatorProps): ReactNode {
  const saveFlow = useSaveFlow(source.saved);
  const form = useEditorFormState(source, saveFlow);
  const { question } = saveFlow;

  return (
    <EditorFormContext value={form}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="main" component={MainPage} />
        <Stack.Screen name="asNeeded" component={AsNeededPage} />
        <Stack.Screen name="weekly" component={WeeklyPage} />
        <Stack.Screen name="monthly" component={MonthlyPage} />
        <Stack.Screen name="cycle" component={CyclePage} />
        <Stack.Screen name="byTime" component={TimeAmountsPage} />
        <Stack.Screen name="byWeekday" component={WeekdayAmountsPage} />
        <Stack.Screen name="steps" component={TaperPage} />
        <Stack.Screen name="supply" component={SupplyPage} />
      </Stack.Navigator>
      {question?.kind === 'pillCount' && (
        <PillCountSheet
          draft={question.draft}
          onClose={saveFlow.dismissQuestion}
          onConfirm={() => saveFlow.submitConfirmedDraft(question.draft)}
          onChangeUnit={doseUnit => form.changeValues(pickUnit(form.values, doseUnit))}
        />
      )}
      {question?.kind === 'regimenChange' && (
        <RegimenChangeSheet
          draft={question.draft}
          startsLater={source.saved?.editScope === 'newChange' && form.values.startDate === null}
          onClose={saveFlow.dismissQuestion}
          onSaved={() => saveFlow.handleSaved(question.draft)}
        />
      )}
      <DiscardChangesGuard hasChanges={form.hasChanges} isFinished={saveFlow.isFinished} />
    </EditorFormContext>
  );
}
