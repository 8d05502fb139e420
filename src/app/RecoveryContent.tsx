import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { RestoreBackupScreen } from '../screens/backup/RestoreBackupScreen';
import { RecoveryScreen } from '../screens/errors/RecoveryScreen';
import type { RecoveryStackParamList } from '../shared/navigation/routes';
import { ScreenHost } from './ScreenHost';

const Stack = createNativeStackNavigator<RecoveryStackParamList>();

/** Replaces `MainContent` while the database is damaged. */
export function RecoveryContent(): ReactNode {
  return (
    <ScreenHost>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Recovery" component={RecoveryScreen} />
        <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
      </Stack.Navigator>
    </ScreenHost>
  );
}
