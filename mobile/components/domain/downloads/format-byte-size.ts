import type { TFunction } from 'i18next';

export function formatByteSize(byteSize: number, t: TFunction): string {
  const kilobytes = Math.max(1, Math.round(byteSize / 1000));
  if (kilobytes < 1000) return t('downloads.kilobytes', { value: kilobytes });
  const [whole, tenths] = (kilobytes / 1000).toFixed(1).split('.');
  return t('downloads.megabytes', { whole, tenths });
}
