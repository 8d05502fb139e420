import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { EditorSource } from '../../features/medicines/editor/editorSource';
import { DiscardChangesGuard } from '../../shared/ui/navigation/DiscardChangesGuard';
import { RegimenChangeSheet } from '../../widgets/regimenChange/RegimenChangeSheet';
import { EditorFormContext } from './form/EditorFormContext';
import type { EditorParamList } from './form/editorSections';
import { useEditorFormState } from './form/useEditorFormState';
import { MainPage } from './main/MainPage';
import { AsNeededPage } from './sections/AsNeededPage';
import { CyclePage } from './sections/CyclePage';
import { MonthlyPage } from './sections/MonthlyPage';
import { SupplyPage } from './sections/SupplyPage';
import { TaperPage } from './sections/TaperPage';
import { TimeAmountsPage } from './sections/TimeAmountsPage';
import { WeekdayAmountsPage } from './sections/WeekdayAmountsPage';

const Stack = createNativeStackNavigator<EditorParamList>();

interface EditorNavigatorProps {
  source: EditorSource;
}

export function EditorNavigator({ source }: EditorNavigatorProps): ReactNode {
  const form = useEditorFormState(source);
  return (
    <EditorFormContext value={form}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="main" component={MainPage} />
        <Stack.Screen name="timeAmounts" component={TimeAmountsPage} />
        <Stack.Screen name="weekdayAmounts" component={WeekdayAmountsPage} />
        <Stack.Screen name="cycle" component={CyclePage} />
        <Stack.Screen name="taper" component={TaperPage} />
        <Stack.Screen name="monthly" component={MonthlyPage} />
        <Stack.Screen name="asNeeded" component={AsNeededPage} />
        <Stack.Screen name="supply" component={SupplyPage} />
      </Stack.Navigator>
      {form.changeSheetProps && <RegimenChangeSheet {...form.changeSheetProps} />}
      <DiscardChangesGuard hasChanges={form.hasChanges} isFinished={form.isFinished} />
    </EditorFormContext>
  );
}
