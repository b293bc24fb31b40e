import { NotoNaskhArabic_500Medium } from '@expo-google-fonts/noto-naskh-arabic/500Medium';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FirstNameBoundary } from '@/components/domain/challenges/FirstNameBoundary';
import { ActiveChildProvider } from '@/components/domain/children/ActiveChildProvider';
import { SyncBanner } from '@/components/layout/SyncBanner';
import { ScreenSkeleton } from '@/components/ui/QueryState';
import { useAudioSession } from '@/lib/audio/hooks';
import { usePhraseRecordings } from '@/lib/audio/use-phrase-recordings';
import { pauseAudio } from '@/lib/audio/audio-focus';
import { ResetPasswordScreen } from '../auth/ResetPasswordScreen';
import { AddChildScreen } from '../parent/AddChildScreen';
import { FieldScreen } from '../pupil/FieldScreen';
import { FloorScreen } from '../pupil/FloorScreen';
import { GamesScreen } from '../pupil/GamesScreen';
import { LessonScreen } from '../pupil/LessonScreen';
import { ProfilePickerScreen } from '../pupil/ProfilePickerScreen';
import { SubjectScreen } from '../pupil/SubjectScreen';
import { TowerScreen } from '../pupil/TowerScreen';
import { ParentNavigator } from './ParentNavigator';
import { PupilTabs } from './PupilTabs';
import type { FamilyRoutes } from '../../lib/navigation/routes';

const Stack = createNativeStackNavigator<FamilyRoutes>();
const ONLINE_FORM_ROUTES = ['AddChild', 'Parent', 'ResetPassword'];

export default function FamilyNavigator({ isNewFamily }: { isNewFamily: boolean }) {
  // The font loads behind the Profile picker, and the pupil's screens wait for it: a browser would
  // reflow lesson text, and native text would keep the fallback font.
  const [isFontLoaded, fontError] = useFonts({ NotoNaskhArabic_500Medium });
  const [hasOnlineForms, setHasOnlineForms] = useState(false);
  useAudioSession();
  usePhraseRecordings();
  return (
    <GestureHandlerRootView>
      <SyncBanner hasOnlineForms={hasOnlineForms} />
      <Stack.Navigator
        initialRouteName={isNewFamily ? 'AddChild' : 'ProfilePicker'}
        screenOptions={{ headerShown: false }}
        screenListeners={({ route }) => ({
          beforeRemove: pauseAudio,
          focus: () => setHasOnlineForms(ONLINE_FORM_ROUTES.includes(route.name)),
        })}
      >
        <Stack.Screen
          name="ProfilePicker"
          component={ProfilePickerScreen}
          layout={({ children }) => <FirstNameBoundary>{children}</FirstNameBoundary>}
        />
        <Stack.Screen name="AddChild" component={AddChildScreen} />
        <Stack.Screen name="Parent" component={ParentNavigator} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Group
          screenLayout={({ children }) =>
            isFontLoaded || fontError ? (
              <ActiveChildProvider>{children}</ActiveChildProvider>
            ) : (
              <ScreenSkeleton />
            )
          }
        >
          <Stack.Screen name="Pupil" component={PupilTabs} />
          <Stack.Screen name="Subject" component={SubjectScreen} />
          {/* The edge swipe of iOS would compete with the swipe between steps. */}
          <Stack.Screen name="Lesson" component={LessonScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Field" component={FieldScreen} />
          <Stack.Screen name="Games" component={GamesScreen} />
          <Stack.Screen name="Tower" component={TowerScreen} />
          <Stack.Screen name="Floor" component={FloorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </GestureHandlerRootView>
  );
}
