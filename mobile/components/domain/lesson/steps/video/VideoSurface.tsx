import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useMemo, useRef } from 'react';
import { Platform } from 'react-native';
import { acquireAudioFocus, releaseAudioFocus } from '@/lib/audio/audio-focus';
import { STALL_TIMEOUT_MS } from '@/lib/audio/playback';
import { useStableCallback } from '@/lib/hooks/use-stable-callback';

const STALL_POLL_INTERVAL_MS = 1000;

interface VideoSurfaceProps {
  uri: string;
  onEnd(): void;
  onFailure(): void;
}

/** Plays `uri` from mount. Loading without progress for `STALL_TIMEOUT_MS` is a failure. */
export function VideoSurface({ uri, onEnd, onFailure }: VideoSurfaceProps) {
  const player = useVideoPlayer(uri);
  const isFullscreenRef = useRef(false);
  // Android's full-screen player is another activity, so opening it reports the app as backgrounded.
  const releasePlayer = useStableCallback(() => {
    if (Platform.OS !== 'android' || !isFullscreenRef.current) player.pause();
  });
  const focusOwner = useMemo(() => ({ release: releasePlayer }), [releasePlayer]);
  const handleFailure = useStableCallback(onFailure);

  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onFailure());
  useEventListener(player, 'playingChange', ({ isPlaying }) => isPlaying && acquireAudioFocus(focusOwner));

  useEffect(() => {
    acquireAudioFocus(focusOwner);
    player.play();
    let lastTime = 0;
    let stalledMs = 0;
    const timer = setInterval(() => {
      const isWaiting = player.playing || player.status === 'loading' || !player.duration;
      stalledMs = isWaiting && player.currentTime === lastTime ? stalledMs + STALL_POLL_INTERVAL_MS : 0;
      lastTime = player.currentTime;
      if (stalledMs >= STALL_TIMEOUT_MS) handleFailure();
    }, STALL_POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      releaseAudioFocus(focusOwner);
    };
  }, [player, focusOwner, handleFailure]);

  // A texture view moves and clips with the pager on Android; a surface view does not.
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      surfaceType="textureView"
      contentFit="contain"
      onFullscreenEnter={() => (isFullscreenRef.current = true)}
      onFullscreenExit={() => (isFullscreenRef.current = false)}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
