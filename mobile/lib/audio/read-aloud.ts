import { listSpokenRuns, type Language, type SpokenRun } from '@sunbula/core';
import * as Speech from 'expo-speech';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { logFailure } from '../storage/key-value-storage';
import { acquireAudioFocus, releaseAudioFocus } from './audio-focus';
import { findLocalVoiceId, type DeviceVoice } from './device-voices';

const SPEECH_RATE = 0.9;
const voiceStore = createStore(() => ({ voices: [] as DeviceVoice[] }));
let hasRequestedVoices = false;

/** In a browser without voices the request never settles, and without the Web Speech API it rejects. */
function loadDeviceVoices(): void {
  if (hasRequestedVoices) return;
  hasRequestedVoices = true;
  Speech.getAvailableVoicesAsync().then(
    (voices) => voiceStore.setState({ voices }),
    logFailure("list the device's voices"),
  );
}

/** Speaks `runs` in order while it holds the audio focus. */
function createReading(runs: SpokenRun[]) {
  /** `attempt` identifies one call of `start`, so that the events of a stopped one are ignored. */
  const store = createStore(() => ({ attempt: undefined as object | undefined, hasFailed: false }));

  function speakRuns([run, ...remainingRuns]: SpokenRun[], attempt: object): void {
    const isCurrent = () => store.getState().attempt === attempt;
    const finishReading = (hasFailed: boolean) => {
      if (isCurrent()) store.setState({ attempt: undefined, hasFailed });
    };
    const voice = run && findLocalVoiceId(voiceStore.getState().voices, run.language);
    if (!voice || !isCurrent()) return finishReading(false);
    Speech.speak(run.text, {
      voice,
      language: run.language,
      rate: SPEECH_RATE,
      onDone: () => speakRuns(remainingRuns, attempt),
      onStopped: () => finishReading(false),
      onError: () => finishReading(true),
    });
  }

  const reading = {
    store,
    start(): void {
      const attempt = {};
      acquireAudioFocus(reading);
      store.setState({ attempt, hasFailed: false });
      speakRuns(runs, attempt);
    },
    release(): void {
      releaseAudioFocus(reading);
      if (!store.getState().attempt) return;
      store.setState({ attempt: undefined });
      Speech.stop().catch(logFailure('stop reading aloud'));
    },
  };
  return reading;
}

/** Reads `text` with the device's own voices. Undefined unless each of its languages has one. */
export function useReadAloud(text: string, defaultLanguage: Language) {
  const runs = useMemo(() => listSpokenRuns(text, defaultLanguage), [text, defaultLanguage]);
  const reading = useMemo(() => createReading(runs), [runs]);
  const { attempt, hasFailed } = useStore(reading.store);
  const hasVoices = useStore(voiceStore, ({ voices }) =>
    runs.every(({ language }) => findLocalVoiceId(voices, language)),
  );
  useEffect(loadDeviceVoices, []);
  useEffect(() => reading.release, [reading]);
  if (!hasVoices || runs.length === 0) return undefined;
  return {
    isReading: attempt !== undefined,
    hasFailed,
    toggleReading: attempt ? reading.release : reading.start,
  };
}
