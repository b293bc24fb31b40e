import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_RESET_MAIL_COUNT, resetRequestSchema } from '@sunbula/core';
import { useForm } from 'react-hook-form';
import { FormError } from '@/components/forms/FormError';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useRequestResetCode } from '@/lib/queries/password-reset';

interface ResetRequestFormProps {
  defaultEmail: string;
  onSent(email: string): void;
}

export function ResetRequestForm({ defaultEmail, onSent }: ResetRequestFormProps) {
  const { t } = useTranslation();
  const requestCode = useRequestResetCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: defaultEmail },
  });
  const submitForm = handleSubmit(({ email }) =>
    requestCode.mutate(email, { onSuccess: () => onSent(email) }),
  );
  return (
    <>
      <Text color="muted">{t('reset.introduction')}</Text>
      <TextField
        testID="reset-email"
        control={control}
        name="email"
        kind="email"
        label={t('auth.email')}
        invalidMessage={t('auth.emailError')}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FormError error={requestCode.error} limitMessage={t('reset.limit', { value: MAX_RESET_MAIL_COUNT })} />
      <Button
        testID="reset-send"
        label={t('reset.send')}
        isLoading={requestCode.isPending}
        onPress={submitForm}
        className="mt-2"
      />
      <Button
        testID="reset-have-code"
        variant="link"
        label={t('reset.haveCode')}
        onPress={handleSubmit(({ email }) => onSent(email))}
      />
    </>
  );
}
