import 'intl-pluralrules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createRootComponent } from './app/App';
import { nativeAdapters } from './lib/platform/native-adapters';
import { createNativeFileCache } from './lib/platform/native-file-cache';
import { unlockTabletRotation } from './lib/platform/native-orientation';
import { createServices } from './lib/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl)
  throw new Error('EXPO_PUBLIC_API_URL must be set to the API address when the phone app is bundled');

unlockTabletRotation();
void preventAutoHideAsync();
registerRootComponent(
  createRootComponent(
    createServices({ storage: AsyncStorage, fileCache: createNativeFileCache(), apiUrl }),
    nativeAdapters,
  ),
);
