import '../global.css';
import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { DirectionView } from '@/components/layout/DirectionView';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { ThemeScope } from '@/components/layout/ThemeScope';
import { View } from '@/components/ui/View';
import { TranslatorContext, TRANSLATORS } from '@/lib/hooks/use-translation';
import { PlatformContext, usePlatform, type PlatformAdapters } from '@/lib/platform/adapters';
import { ServicesProvider, type Services } from '@/lib/services';
import {
  loadPreferences,
  useArePreferencesLoaded,
  useInterfaceDirection,
  useLanguage,
} from '@/lib/store/preferences';
import { THEMES } from '@/lib/theme';
import { RootNavigator } from './navigation/RootNavigator';

function AppShell() {
  const { applyLocale } = usePlatform();
  const colors = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const language = useLanguage();
  const direction = useInterfaceDirection();
  const [areFontsLoaded, fontError] = useFonts({ Cairo_400Regular, Cairo_700Bold });
  const isReady = useArePreferencesLoaded() && (areFontsLoaded || fontError !== null);

  useLayoutEffect(() => applyLocale?.(language, direction), [applyLocale, language, direction]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeScope colors={colors}>
      <StatusBar style="auto" />
      <View role="main" className="flex-1 bg-background">
        <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1 }}>
          <DirectionView direction={direction} className="flex-1">
            <TranslatorContext value={TRANSLATORS[language]}>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </TranslatorContext>
          </DirectionView>
        </SafeAreaView>
      </View>
    </ThemeScope>
  );
}

export function createRootComponent(services: Services, platform: PlatformAdapters) {
  void loadPreferences();
  return function App() {
    return (
      <PlatformContext value={platform}>
        <platform.Root>
          <SafeAreaProvider>
            <ServicesProvider services={services} fallback={null}>
              <AppShell />
            </ServicesProvider>
          </SafeAreaProvider>
        </platform.Root>
      </PlatformContext>
    );
  };
}
