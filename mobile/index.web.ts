import './lib/platform/browser-polyfills';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Fragment } from 'react';
import { createRootComponent } from './app/App';
import { createBrowserBackRegistry } from './lib/platform/browser-back';
import {
  applyDocumentLocale,
  getDocumentFontScale,
  suppressPlayRejections,
} from './lib/platform/browser-document';
import { BrowserButton } from './lib/platform/BrowserButton';
import { guardDoubleTaps } from './lib/platform/browser-double-taps';
import { createBrowserFileCache, persistInstalledAppStorage } from './lib/platform/browser-file-cache';
import { BrowserPager } from './lib/platform/BrowserPager';
import './lib/platform/browser-resets.css';
import { registerServiceWorker } from './lib/platform/browser-service-worker';
import { clickButtonsOnRelease, suppressClicksAfterDrags } from './lib/platform/browser-taps';
import { updateBrowserApp } from './lib/platform/browser-update';
import { createServices } from './lib/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL || window.location.origin;

clickButtonsOnRelease();
suppressClicksAfterDrags();
guardDoubleTaps();
suppressPlayRejections();
registerServiceWorker();
persistInstalledAppStorage();
registerRootComponent(
  createRootComponent(
    createServices({ storage: AsyncStorage, fileCache: createBrowserFileCache(), apiUrl }),
    {
      Root: Fragment,
      Button: BrowserButton,
      Pager: BrowserPager,
      addBackHandler: createBrowserBackRegistry(),
      applyLocale: applyDocumentLocale,
      getFontScale: getDocumentFontScale,
      updateApp: updateBrowserApp,
    },
  ),
);
