import { renderUnicodeCompact } from 'uqr';
import type { ExpoOptions } from './expo';
import { TEST_LOGIN } from './test-logins';

/** The QR code opens the app in the phone's browser, which needs neither an installation nor an account. */
export function formatStartMessage({ host, port, apiUrl, isLoggedIn }: ExpoOptions): string {
  const phoneUrl = `http://${host}:${port}`;
  return `
${renderUnicodeCompact(phoneUrl)}

Browser:     http://localhost:${port}
Phone:       ${phoneUrl} (scan this QR code with the camera, on the same network)
Expo Go:     exp://${host}:${port} (needs the Expo Go for SDK 57; the store's may be newer)
  Android:   install it from https://expo.dev/go
  iPhone:    install it from https://sign.expo.dev, sign in to it${isLoggedIn ? '' : ', run "npx expo login" and restart'}
API:         ${apiUrl}
Test login:  ${TEST_LOGIN.email}, password ${TEST_LOGIN.password}, parent PIN ${TEST_LOGIN.pin}
`;
}
