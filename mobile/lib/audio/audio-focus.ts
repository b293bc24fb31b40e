interface AudioFocusOwner {
  /** Silences the owner, which keeps its position. */
  release(): void;
}

let currentOwner: AudioFocusOwner | undefined;

/** One clip or video sounds at a time: the previous owner is silenced. */
export function acquireAudioFocus(owner: AudioFocusOwner): void {
  if (currentOwner !== owner) currentOwner?.release();
  currentOwner = owner;
}

/** Forgets an owner whose player no longer exists. */
export function releaseAudioFocus(owner: AudioFocusOwner): void {
  if (currentOwner === owner) currentOwner = undefined;
}

/** Pauses whatever is playing, at its position. */
export function pauseAudio(): void {
  currentOwner?.release();
}
