import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, Suspense, useMemo, useState } from 'react';
import { ScreenSkeleton } from '@/components/ui/QueryState';
import { ApiError } from '@/lib/api';
import { useBackHandler } from '@/lib/hooks/use-back-handler';
import { useDirection } from '@/lib/hooks/use-direction';
import { useThemeColors } from '@/lib/hooks/use-theme-colors';
import { useTranslation } from '@/lib/hooks/use-translation';
import { usePlatform, type PlatformAdapters } from '@/lib/platform/adapters';
import { logFailure } from '@/lib/storage/key-value-storage';
import { useSession } from '@/lib/store/session';
import { PrivacyScreen } from '../auth/PrivacyScreen';
import { ResetPasswordScreen } from '../auth/ResetPasswordScreen';
import { SignUpScreen } from '../auth/SignUpScreen';
import { WelcomeScreen } from '../auth/WelcomeScreen';
import type { AuthRoutes } from '../../lib/navigation/routes';

const AuthStack = createNativeStackNavigator<AuthRoutes>();

/** A separate chunk in the browser: Welcome does not wait for the player's libraries. */
function loadFamilyNavigator(updateApp: PlatformAdapters['updateApp']) {
  return import('./FamilyNavigator').catch(async (error: unknown) => {
    if (!(error instanceof Error && error.name === 'AsyncRequireError')) throw error;
    // A deployment removes the chunks of the release that this page loaded.
    await updateApp?.().catch(logFailure('update the app'));
    throw new ApiError('unreachable', 0, error.message);
  });
}

export function RootNavigator() {
  const { t } = useTranslation();
  const direction = useDirection();
  const colors = useThemeColors();
  const { updateApp } = usePlatform();
  const familyId = useSession((session) => session.family?.id);
  // `lazy` caches a rejection, so the remount by the error boundary's retry needs a new instance.
  const [FamilyNavigator] = useState(() => lazy(() => loadFamilyNavigator(updateApp)));
  const navigationRef = useNavigationContainerRef();
  const [lastAuthRoute, setLastAuthRoute] = useState<string>();
  const theme = useMemo(() => {
    const { background, card, border, foreground: text, 'primary-text': primary } = colors;
    return { ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card, border, text, primary } };
  }, [colors]);

  useBackHandler(() => {
    const canGoBack = navigationRef.isReady() && navigationRef.canGoBack();
    if (canGoBack) navigationRef.goBack();
    return canGoBack;
  });

  return (
    <NavigationContainer
      key={familyId}
      ref={navigationRef}
      theme={theme}
      direction={direction}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      {familyId ? (
        <Suspense fallback={<ScreenSkeleton />}>
          <FamilyNavigator isNewFamily={lastAuthRoute === 'SignUp'} />
        </Suspense>
      ) : (
        <AuthStack.Navigator
          screenOptions={{ headerShown: false }}
          screenListeners={({ route }) => ({ focus: () => setLastAuthRoute(route.name) })}
        >
          <AuthStack.Screen name="Welcome" component={WelcomeScreen} />
          <AuthStack.Screen name="SignUp" component={SignUpScreen} />
          <AuthStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          <AuthStack.Screen name="Privacy" component={PrivacyScreen} />
        </AuthStack.Navigator>
      )}
    </NavigationContainer>
  );
}
