import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ParentAccessProvider } from '@/components/domain/parent/pin/ParentAccessProvider';
import { PinGate } from '@/components/domain/parent/pin/PinGate';
import { pauseAudio } from '@/lib/audio/audio-focus';
import { PrivacyScreen } from '../auth/PrivacyScreen';
import { AccountSettingsScreen } from '../parent/AccountSettingsScreen';
import { NewChildScreen } from '../parent/AddChildScreen';
import { AttemptScreen } from '../parent/AttemptScreen';
import { ChangePinScreen } from '../parent/ChangePinScreen';
import { ChildSettingsScreen } from '../parent/ChildSettingsScreen';
import { DashboardScreen } from '../parent/DashboardScreen';
import type { ParentRoutes } from '../../lib/navigation/routes';

const Stack = createNativeStackNavigator<ParentRoutes>();

/** Every screen of this navigator is behind the PIN. */
export function ParentNavigator() {
  return (
    <ParentAccessProvider>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <PinGate>{children}</PinGate>}
      >
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        <Stack.Screen name="Attempt" component={AttemptScreen} listeners={{ beforeRemove: pauseAudio }} />
        <Stack.Screen name="ChildSettings" component={ChildSettingsScreen} />
        <Stack.Screen name="NewChild" component={NewChildScreen} />
        <Stack.Screen name="AccountSettings" component={AccountSettingsScreen} />
        <Stack.Screen name="ChangePin" component={ChangePinScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </ParentAccessProvider>
  );
}
