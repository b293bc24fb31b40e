import { useWindowDimensions } from 'react-native';
import { FormError } from '@/components/forms/FormError';
import { Illustration } from '@/components/ui/Illustration';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { formatCountdown } from '@/lib/dates';
import { useTranslation } from '@/lib/hooks/use-translation';
import { MAX_PIN_ATTEMPTS } from '@/lib/pin/lock-state';
import { usePinEntry } from '@/lib/pin/use-pin-entry';
import { PinInput } from './PinInput';

/** In a shorter window the illustration would push the input under the keyboard. */
const MIN_ILLUSTRATED_HEIGHT = 700;

interface PinEntryProps {
  familyId: string;
  pinHash: string;
  onCorrectPin(): void;
}

export function PinEntry({ familyId, pinHash, onCorrectPin }: PinEntryProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { status, submitPin, isVerifying, error } = usePinEntry(familyId, pinHash, onCorrectPin);
  if (!status) return null;

  if (status.remainingLockMs > 0) {
    return (
      <View testID="pin-locked" className="items-center gap-2 pt-4">
        <Illustration name="lock" size={88} />
        <Text role="alert" variant="title" isCentered>
          {t('pin.lockedTitle')}
        </Text>
        <Text color="muted" isCentered>
          {t('pin.lockedMessage')}
        </Text>
        <Text testID="pin-countdown" role="timer" variant="display" color="danger-text" isCentered>
          {formatCountdown(status.remainingLockMs, t)}
        </Text>
      </View>
    );
  }
  return (
    <>
      <View className="items-center gap-3 py-2">
        {height >= MIN_ILLUSTRATED_HEIGHT && <Illustration name="lock" size={88} />}
        <Text variant="heading" isCentered>
          {t('pin.prompt')}
        </Text>
        <PinInput label={t('pin.prompt')} isVerifying={isVerifying} onComplete={submitPin} />
      </View>
      {status.remainingAttemptCount < MAX_PIN_ATTEMPTS && (
        <Notice testID="pin-error" message={t('pin.incorrect', { count: status.remainingAttemptCount })} />
      )}
      <FormError error={error} />
    </>
  );
}
