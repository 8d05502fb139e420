import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { LocalDate } from '../time/localDate';

export type TabParamList = {
  Today: undefined;
  Medicines: undefined;
  Health: undefined;
  /** With `kindId` it shows the chart of that kind. */
  Insights: { kindId?: string } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `medicineId` it creates a medicine. */
  MedicineEditor: { medicineId: string } | undefined;
  /** The editor on a planned change, or on a new one. It opens above the medicine's own editor. */
  ChangeEditor: { medicineId: string } & ({ plannedVersionId: string } | { plansChange: true });
  Supply: { medicineId: string };
  MedicineList: undefined;
  /** `medicineId` starts selected. */
  PauseMedicines: { mode: 'pause' | 'resume'; medicineId?: string };
  History: undefined;
  Calendar: { date: LocalDate };
  DoseRecordEditor: { doseEventId: string; focusedField: 'amount' | 'note' };
  /** Without `medicineId` the user chooses the medicine. */
  LogDose: { medicineId: string } | undefined;
  /** Without `readingId` it creates a reading, of `kindId` or else of the last kind used. */
  ReadingEditor: { readingId?: string; kindId?: string } | undefined;
  ManageReadings: undefined;
  ReadingKinds: undefined;
  /** Without `kindId` it creates a kind. */
  UserKind: { type: 'symptom' | 'custom'; kindId?: string };
  TargetRange: { kindId: string };
  /** Without `reminderId` it creates a reminder. */
  ReadingReminder: { reminderId: string } | undefined;
  ProfileEditor: undefined;
  ReminderSettings: undefined;
  LockSettings: undefined;
  SetPassword: { lockMode: 'password' | 'biometric' };
  ChangeLockMode: { lockMode: 'off' | 'password' | 'biometric' };
  ChangePassword: undefined;
  About: undefined;
  BackupAndExport: undefined;
  CreateBackup: undefined;
  ImportReadings: undefined;
  RestoreBackup: undefined;
  DoctorReport: undefined;
};

export type RecoveryStackParamList = {
  Recovery: undefined;
  RestoreBackup: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export function useRootNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
