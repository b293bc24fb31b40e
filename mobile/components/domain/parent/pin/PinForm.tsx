import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import type { FamilyNavigation } from '@/lib/navigation/routes';
import { FormError } from '@/components/forms/FormError';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/hooks/use-translation';
import { pinFormSchema } from '@/lib/pin/pin-schema';
import { useUpdatePin } from '@/lib/queries/family';
import { useSession } from '@/lib/store/session';

/** Sets the first PIN, or replaces it, with the account password. */
export function PinForm({ message, onSaved }: { message: string; onSaved(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation<FamilyNavigation>();
  const email = useSession(({ family }) => family?.email ?? '');
  const updatePin = useUpdatePin(onSaved);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(pinFormSchema),
    defaultValues: { pin: '', repeatedPin: '', password: '' },
  });
  const submitForm = handleSubmit((values) => updatePin.mutate(values));

  return (
    <>
      <Text color="muted">{message}</Text>
      <TextField
        testID="pin-new"
        control={control}
        name="pin"
        kind="digits"
        secureTextEntry
        label={t('pin.newPin')}
        invalidMessage={t('pin.newPinError')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('repeatedPin')}
      />
      <TextField
        testID="pin-repeat"
        control={control}
        name="repeatedPin"
        kind="digits"
        secureTextEntry
        label={t('pin.repeatedPin')}
        invalidMessage={t('pin.repeatedPinError')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        testID="pin-password"
        control={control}
        name="password"
        kind="password"
        label={t('pin.password')}
        invalidMessage={t('auth.passwordError')}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <FormError error={updatePin.error} />
      <Button
        testID="pin-submit"
        label={t('pin.save')}
        isLoading={updatePin.isPending}
        onPress={submitForm}
        className="mt-2"
      />
      <Button
        testID="reset-link"
        variant="link"
        label={t('reset.link')}
        onPress={() => navigation.navigate('ResetPassword', { email })}
      />
    </>
  );
}
