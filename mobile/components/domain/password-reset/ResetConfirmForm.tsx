import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_RESET_MAIL_COUNT, resetConfirmRequestSchema, type SignInRequest } from '@sunbula/core';
import { useForm } from 'react-hook-form';
import { FormError } from '@/components/forms/FormError';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useConfirmReset, useRequestResetCode } from '@/lib/queries/password-reset';

interface ResetConfirmFormProps {
  email: string;
  onConfirmed(credentials: SignInRequest): void;
  onChangeEmail(): void;
}

export function ResetConfirmForm({ email, onConfirmed, onChangeEmail }: ResetConfirmFormProps) {
  const { t } = useTranslation();
  const confirmReset = useConfirmReset();
  const requestCode = useRequestResetCode();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(resetConfirmRequestSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const submitForm = handleSubmit((request) =>
    confirmReset.mutate(request, { onSuccess: () => onConfirmed({ email, password: request.password }) }),
  );

  return (
    <>
      <Card>
        <Text variant="caption" color="muted">
          {t('reset.sent')}
        </Text>
        <TitleText text={email} />
      </Card>
      <TextField
        testID="reset-code"
        control={control}
        name="code"
        kind="digits"
        autoComplete="one-time-code"
        label={t('reset.code')}
        hint={t('reset.codeHint')}
        invalidMessage={t('reset.codeError')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        testID="reset-password"
        control={control}
        name="password"
        kind="newPassword"
        label={t('reset.newPassword')}
        hint={t('auth.newPasswordHint')}
        invalidMessage={t('auth.newPasswordError')}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <FormError error={confirmReset.error} />
      <Button
        testID="reset-submit"
        label={t('reset.submit')}
        isLoading={confirmReset.isPending}
        onPress={submitForm}
        className="mt-2"
      />
      {requestCode.isSuccess && <Notice tone="success" message={t('reset.resent')} />}
      <FormError error={requestCode.error} limitMessage={t('reset.limit', { value: MAX_RESET_MAIL_COUNT })} />
      <View className="flex-row flex-wrap justify-center">
        <Button
          testID="reset-resend"
          variant="link"
          label={t('reset.resend')}
          isLoading={requestCode.isPending}
          onPress={() => requestCode.mutate(email)}
        />
        <Button variant="link" label={t('reset.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}
