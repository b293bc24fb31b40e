import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createRootComponent } from './app/App';
import { createBrowserBackRegistry } from './lib/platform/browser-back';
import {
  applyDocumentLocale,
  getDocumentFontScale,
  suppressPlayRejections,
} from './lib/platform/browser-document';
import { createBrowserFileCache } from './lib/platform/browser-file-cache';
import { BrowserModal } from './lib/platform/BrowserModal';
import { BrowserPager } from './lib/platform/BrowserPager';
import './lib/platform/browser-resets.css';
import { registerServiceWorker } from './lib/platform/browser-service-worker';
import { clickButtonsOnRelease } from './lib/platform/browser-taps';
import { createServices } from './lib/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL || window.location.origin;

clickButtonsOnRelease();
suppressPlayRejections();
registerServiceWorker();
registerRootComponent(
  createRootComponent(
    createServices({ storage: AsyncStorage, fileCache: createBrowserFileCache(), apiUrl }),
    {
      Modal: BrowserModal,
      Pager: BrowserPager,
      addBackHandler: createBrowserBackRegistry(),
      applyLocale: applyDocumentLocale,
      getFontScale: getDocumentFontScale,
    },
  ),
);
