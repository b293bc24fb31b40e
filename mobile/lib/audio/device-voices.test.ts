import { expect, test } from 'vitest';
import { findLocalVoiceId } from './device-voices';

test.each([
  ['ar-xa-x-arz-local', 'ar', undefined, true],
  ['ar-xa-x-arz-network', 'ar', undefined, false],
  ['ar-language', 'ar', undefined, false],
  ['com.apple.voice.compact.ar-001.Maged', 'ar-001', undefined, true],
  ['Microsoft Hoda', 'ar_EG', true, true],
  ['Microsoft Zariyah Online', 'ar-SA', false, false],
  ['Mapudungun', 'arn-CL', true, false],
])('%s (%s, localService %s) is a local Arabic voice: %s', (identifier, language, localService, isLocal) => {
  expect(findLocalVoiceId([{ identifier, language, localService }], 'ar')).toBe(
    isLocal ? identifier : undefined,
  );
});
