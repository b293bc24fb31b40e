import type { TFunction } from 'i18next';
import type { Verdict } from '@/lib/lesson/feedback';

export function appendVerdict(label: string, verdict: Verdict | undefined, t: TFunction): string {
  return verdict ? label + t('common.listSeparator') + t(`player.itemStatus.${verdict}`) : label;
}
