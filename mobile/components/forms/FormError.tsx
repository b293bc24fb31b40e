import { useEffect, useState } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { ApiError } from '@/lib/api';
import { formatCountdown } from '@/lib/dates';
import { getErrorMessage } from '@/lib/error-message';
import { useTranslation } from '@/lib/hooks/use-translation';

/** The countdown is outside the alert, which a screen reader would repeat every second. */
function RateLimitNotice({ message, retryAtMs }: { message: string; retryAtMs: number }) {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(interval);
  }, []);

  if (nowMs >= retryAtMs) return null;
  return (
    <View testID="form-error" className="gap-1">
      <Notice message={message} />
      <Text role="timer" variant="label" color="danger-text" isCentered>
        {t('common.retryAfter', { time: formatCountdown(retryAtMs - nowMs, t) })}
      </Text>
    </View>
  );
}

/** The message for a failed request, or nothing while `error` is null. `limitMessage` names the form's rate limit. */
export function FormError({ error, limitMessage }: { error: unknown; limitMessage?: string }) {
  const { t } = useTranslation();
  if (!error) return null;
  const message = getErrorMessage(error, t);
  const retryAtMs = error instanceof ApiError && error.code === 'rateLimited' && error.retryAtMs;
  return retryAtMs ? (
    <RateLimitNotice key={retryAtMs} message={limitMessage ?? message} retryAtMs={retryAtMs} />
  ) : (
    <Notice testID="form-error" message={message} />
  );
}
