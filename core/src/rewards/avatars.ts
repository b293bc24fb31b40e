const STARTER_AVATAR_COUNT = 12;
/** The number of mastered skills that opens each further avatar. */
const UNLOCK_THRESHOLDS = [1, 3, 6, 10, 15, 25, 40, 60, 85, 115, 150, 200];

export const AVATAR_IDS = Array.from(
  { length: STARTER_AVATAR_COUNT + UNLOCK_THRESHOLDS.length },
  (_, index) => `avatar-${index + 1}`,
);
export const STARTER_AVATAR_IDS = AVATAR_IDS.slice(0, STARTER_AVATAR_COUNT);

/** Returns 0 for an avatar that every child has. */
export function getAvatarThreshold(avatarId: string): number {
  return UNLOCK_THRESHOLDS[AVATAR_IDS.indexOf(avatarId) - STARTER_AVATAR_COUNT] ?? 0;
}

/** `masteredSkillCount` counts the skills that were ever mastered, so an avatar never locks again. */
export function isAvatarUnlocked(avatarId: string, masteredSkillCount: number): boolean {
  return masteredSkillCount >= getAvatarThreshold(avatarId);
}
