import { execFile, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '@sunbula/runtime';

const MOBILE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'mobile');
const CLI_PATH = createRequire(path.join(MOBILE_DIRECTORY, 'package.json')).resolve('expo/bin/cli');
const LOGIN_CHECK_TIMEOUT_MS = 8000;

/** False also when Expo's servers are unreachable. */
export function isExpoLoggedIn(): Promise<boolean> {
  return new Promise((resolve) =>
    execFile(process.execPath, [CLI_PATH, 'whoami'], { timeout: LOGIN_CHECK_TIMEOUT_MS }, (error) =>
      resolve(!error),
    ),
  );
}

export interface ExpoOptions {
  host: string;
  port: number;
  apiUrl: string;
  isLoggedIn: boolean;
}

export function startExpo({ host, port, apiUrl, isLoggedIn }: ExpoOptions) {
  return spawn(process.execPath, [CLI_PATH, 'start', '--go', '--port', String(port)], {
    cwd: MOBILE_DIRECTORY,
    stdio: 'inherit',
    env: {
      // Offline mode needs no account, but hides the one that Expo Go on an iPhone requires.
      EXPO_OFFLINE: isLoggedIn ? '0' : '1',
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
}
