import type { AudioPlayer } from 'expo-audio';

/** A media URL, or the asset id of a bundled clip. */
export type ClipSource = string | number;

/** Two players take turns, so the late status events of one clip never reach the next. */
export const PHONE_PLAYER_COUNT = 2;

/**
 * Reuses up to `capacity` players, because Android builds an ExoPlayer and a MediaSession for each new
 * one while JavaScript waits.
 */
export function createPlayerPool(createPlayer: (source: ClipSource) => AudioPlayer, capacity: number) {
  const idlePlayers: { player: AudioPlayer; subscription: { remove(): void } }[] = [];
  return {
    acquirePlayer(source: ClipSource): AudioPlayer {
      const idle = idlePlayers.length < capacity ? undefined : idlePlayers.shift();
      if (!idle) return createPlayer(source);
      idle.subscription.remove();
      idle.player.replace(source);
      idle.player.setPlaybackRate(1, 'high');
      return idle.player;
    },

    returnPlayer(player: AudioPlayer, isReusable: boolean): void {
      player.pause();
      if (isReusable && idlePlayers.length < capacity) {
        // A headset button would start the finished clip again.
        const subscription = player.addListener('playbackStatusUpdate', ({ playing }) => {
          if (playing && idlePlayers.some((idle) => idle.player === player)) player.pause();
        });
        return void idlePlayers.push({ player, subscription });
      }
      // `remove` only unregisters a native player; `release` frees its decoder.
      player.remove();
      player.release();
    },
  };
}

export type PlayerPool = ReturnType<typeof createPlayerPool>;
