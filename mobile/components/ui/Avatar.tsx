import { getAvatarName } from '@/lib/constants/avatars';
import { IllustrationBadge } from './Illustration';

export function Avatar({ avatarId, size }: { avatarId: string; size: number }) {
  return <IllustrationBadge name={getAvatarName(avatarId)} size={size} />;
}
