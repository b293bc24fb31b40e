import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLanguageDirection, type Language, type TextDirection } from '@sunbula/core';
import { create } from 'zustand';
import { i18n } from '@/lib/i18n';

const LANGUAGE_STORAGE_KEY = 'preferences/language';

const usePreferences = create<{ language: Language; isLoaded: boolean }>(() => ({
  language: 'ar',
  isLoaded: false,
}));

function applyLanguage(language: Language): void {
  void i18n.changeLanguage(language);
  usePreferences.setState({ language, isLoaded: true });
}

export async function loadPreferences(): Promise<void> {
  const storedLanguage = await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY).catch(() => null);
  applyLanguage(storedLanguage === 'en' ? 'en' : 'ar');
}

export function setLanguage(language: Language): void {
  applyLanguage(language);
  AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, language).catch((error: unknown) => {
    console.warn(`Could not store ${LANGUAGE_STORAGE_KEY}`, error);
  });
}

export function useLanguage(): Language {
  return usePreferences((state) => state.language);
}

/** The direction of the interface language, whatever the direction of the nearest `DirectionView`. */
export function useInterfaceDirection(): TextDirection {
  return getLanguageDirection(useLanguage());
}

export function useArePreferencesLoaded(): boolean {
  return usePreferences((state) => state.isLoaded);
}
