import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { AppState, Platform } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/lib/services';
import { pauseAudio } from './audio-focus';
import { findPhraseKey } from './phrase-keys';
import { Playback, type ClipSource, type PlaybackFactory, type PlaybackStatus } from './playback';
import { createPlayerPool, PHONE_PLAYER_COUNT } from './player-pool';

/** Lets lessons sound in silent mode, and pauses them when the app leaves the foreground. */
export function useAudioSession(): void {
  useEffect(() => {
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' }).catch((error: unknown) => {
      console.warn('Could not set the audio mode', error);
    });
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && pauseAudio());
    return () => subscription.remove();
  }, []);
}

/** iOS otherwise deactivates the session after each pause, which cuts off the clip that follows. */
function createPlayer(source: ClipSource) {
  return createAudioPlayer(source, { keepAudioSessionActive: true });
}

// In a browser, expo-audio creates a new element for each source even in a reused player.
const playerPool = createPlayerPool(createPlayer, Platform.OS === 'web' ? 0 : PHONE_PLAYER_COUNT);

/** Returns a function that creates clips, which the caller must release. */
export function usePlaybackFactory(): PlaybackFactory {
  const { media, lessonCache } = useServices();
  return useCallback(
    (source) => {
      const phraseKey = source == null ? undefined : findPhraseKey(source);
      const recordingUrl = phraseKey && lessonCache.phraseRecordings.findUrl(phraseKey);
      return new Playback(recordingUrl ?? source, (url) => media.resolveUri(url), playerPool);
    },
    [media, lessonCache],
  );
}

/** A clip that the component controls. It stops on unmount; without a `source`, playing it fails. */
export function usePlayback(source: ClipSource | null | undefined): Playback {
  const createPlayback = usePlaybackFactory();
  const playback = useMemo(() => createPlayback(source), [source, createPlayback]);
  useEffect(() => () => playback.release(), [playback]);
  return playback;
}

export function usePlaybackStatus(playback: Playback): PlaybackStatus {
  return useStore(playback.store, ({ status }) => status);
}

/**
 * Returns a function that plays clips in sequence, skipping those that are absent or fail. Another
 * sound, or unmounting, ends the sequence. It resolves with whether the sequence ran to its end.
 */
export function usePlayClips(): (...sources: (ClipSource | null | undefined)[]) => Promise<boolean> {
  const createPlayback = usePlaybackFactory();
  const playbackRef = useRef<Playback>(undefined);
  useEffect(() => () => playbackRef.current?.release(), []);
  return useCallback(
    async (...sources) => {
      for (const source of sources.filter((candidate) => candidate != null)) {
        playbackRef.current = createPlayback(source);
        if ((await playbackRef.current.play()) === 'paused') return false;
      }
      return true;
    },
    [createPlayback],
  );
}
