import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useProfile } from '../../features/profile/profileRepository';
import { BackupAndExportScreen } from '../../screens/backup/BackupAndExportScreen';
import { CreateBackupScreen } from '../../screens/backup/CreateBackupScreen';
import { RestoreBackupScreen } from '../../screens/backup/RestoreBackupScreen';
import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import { ManageReadingsScreen } from '../../screens/health/manage/ManageReadingsScreen';
import { ReadingKindsScreen } from '../../screens/health/manage/ReadingKindsScreen';
import { ReadingReminderScreen } from '../../screens/health/manage/ReadingReminderScreen';
import { TargetRangeScreen } from '../../screens/health/manage/TargetRangeScreen';
import { UserKindScreen } from '../../screens/health/manage/UserKindScreen';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import { ImportReadingsScreen } from '../../screens/import/ImportReadingsScreen';
import { ChangeLockModeScreen } from '../../screens/lock/ChangeLockModeScreen';
import { ChangePasswordScreen } from '../../screens/lock/ChangePasswordScreen';
import { LockSettingsScreen } from '../../screens/lock/LockSettingsScreen';
import { SetPasswordScreen } from '../../screens/lock/SetPasswordScreen';
import { DoseRecordEditorScreen } from '../../screens/logDose/DoseRecordEditorScreen';
import { LogDoseScreen } from '../../screens/logDose/LogDoseScreen';
import { MedicineEditorScreen } from '../../screens/medicineEditor/MedicineEditorScreen';
import { MedicineListScreen } from '../../screens/medicineList/MedicineListScreen';
import { SupplyScreen } from '../../screens/medicines/SupplyScreen';
import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { PauseMedicinesScreen } from '../../screens/pauses/PauseMedicinesScreen';
import { ProfileEditorScreen } from '../../screens/profile/ProfileEditorScreen';
import { ReadingEditorScreen } from '../../screens/readingEditor/ReadingEditorScreen';
import { DoctorReportScreen } from '../../screens/report/DoctorReportScreen';
import { AboutScreen } from '../../screens/settings/AboutScreen';
import { ReminderSettingsScreen } from '../../screens/settings/ReminderSettingsScreen';
import type { RootStackParamList } from '../../shared/navigation/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const hasProfile = useProfile() !== null;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasProfile ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="MedicineEditor" component={MedicineEditorScreen} />
          <Stack.Screen name="ChangeEditor" component={MedicineEditorScreen} />
          <Stack.Screen name="Supply" component={SupplyScreen} />
          <Stack.Screen name="MedicineList" component={MedicineListScreen} />
          <Stack.Screen name="PauseMedicines" component={PauseMedicinesScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Calendar" component={CalendarScreen} />
          <Stack.Screen name="DoseRecordEditor" component={DoseRecordEditorScreen} />
          <Stack.Screen name="LogDose" component={LogDoseScreen} />
          <Stack.Screen name="ReadingEditor" component={ReadingEditorScreen} />
          <Stack.Screen name="ManageReadings" component={ManageReadingsScreen} />
          <Stack.Screen name="ReadingKinds" component={ReadingKindsScreen} />
          <Stack.Screen name="UserKind" component={UserKindScreen} />
          <Stack.Screen name="TargetRange" component={TargetRangeScreen} />
          <Stack.Screen name="ReadingReminder" component={ReadingReminderScreen} />
          <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
          <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
          <Stack.Screen name="LockSettings" component={LockSettingsScreen} />
          <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
          <Stack.Screen name="ChangeLockMode" component={ChangeLockModeScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="BackupAndExport" component={BackupAndExportScreen} />
          <Stack.Screen name="ImportReadings" component={ImportReadingsScreen} />
          <Stack.Screen name="CreateBackup" component={CreateBackupScreen} />
          <Stack.Screen name="DoctorReport" component={DoctorReportScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {/* The key closes this screen when a restore at first launch creates the profile. */}
      <Stack.Screen
        name="RestoreBackup"
        component={RestoreBackupScreen}
        navigationKey={hasProfile ? 'withProfile' : 'firstLaunch'}
      />
    </Stack.Navigator>
  );
}
