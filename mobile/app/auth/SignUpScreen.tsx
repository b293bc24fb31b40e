import { zodResolver } from '@hookform/resolvers/zod';
import { signUpRequestSchema } from '@sunbula/core';
import { useForm } from 'react-hook-form';
import { FormError } from '@/components/forms/FormError';
import { TextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useSignUp } from '@/lib/queries/account';
import { useLanguage } from '@/lib/store/preferences';
import type { AuthScreenProps } from '../../lib/navigation/routes';

export function SignUpScreen({ navigation }: AuthScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const signUp = useSignUp();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpRequestSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submitForm = handleSubmit((account) => signUp.mutate({ ...account, language }));

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('auth.signUp')}
          subtitle={t('auth.signUpSubtitle')}
          onBack={navigation.goBack}
        />
      }
    >
      <TextField
        testID="sign-up-name"
        control={control}
        name="displayName"
        autoComplete="name"
        label={t('auth.displayName')}
        invalidMessage={t('auth.displayNameError')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <TextField
        testID="sign-up-email"
        control={control}
        name="email"
        kind="email"
        label={t('auth.email')}
        invalidMessage={t('auth.emailError')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        testID="sign-up-password"
        control={control}
        name="password"
        kind="newPassword"
        label={t('auth.password')}
        hint={t('auth.newPasswordHint')}
        invalidMessage={t('auth.newPasswordError')}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <FormError error={signUp.error} limitMessage={t('auth.signUpLimit')} />
      <Button
        testID="sign-up-submit"
        label={t('auth.signUpSubmit')}
        isLoading={signUp.isPending}
        onPress={submitForm}
        className="mt-2"
      />
      <Text variant="caption" color="muted" isCentered>
        {t('auth.privacy')}
      </Text>
      <Button
        testID="privacy-link"
        variant="link"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}
