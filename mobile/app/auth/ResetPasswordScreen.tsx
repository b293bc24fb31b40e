import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SignInRequest } from '@sunbula/core';
import { useState } from 'react';
import { ResetConfirmForm } from '@/components/domain/password-reset/ResetConfirmForm';
import { ResetRequestForm } from '@/components/domain/password-reset/ResetRequestForm';
import { FormError } from '@/components/forms/FormError';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useSignIn } from '@/lib/queries/account';
import type { ResetRoutes } from '../../lib/navigation/routes';

/** Also opens from the PIN form, for a signed-in parent who has forgotten both the PIN and the password. */
export function ResetPasswordScreen({
  navigation,
  route,
}: NativeStackScreenProps<ResetRoutes, 'ResetPassword'>) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const [{ email, isCodeSent }, setRequest] = useState({ email: route.params.email, isCodeSent: false });
  const startSession = (credentials: SignInRequest) =>
    signIn.mutate(credentials, { onSuccess: () => navigation.canGoBack() && navigation.goBack() });

  function renderStep() {
    // The code is single-use, so only the sign-in is repeated if it fails.
    if (signIn.variables) {
      return (
        <>
          <Notice tone="success" message={t('reset.changed')} />
          <FormError error={signIn.error} />
          <Button
            testID="reset-sign-in"
            label={t('auth.signIn')}
            isLoading={!signIn.isError}
            onPress={() => startSession(signIn.variables)}
          />
        </>
      );
    }
    return isCodeSent ? (
      <ResetConfirmForm
        email={email}
        onConfirmed={startSession}
        onChangeEmail={() => setRequest({ email, isCodeSent: false })}
      />
    ) : (
      <ResetRequestForm
        defaultEmail={email}
        onSent={(sentEmail) => setRequest({ email: sentEmail, isCodeSent: true })}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('reset.title')} onBack={navigation.goBack} />}>
      {renderStep()}
    </Screen>
  );
}
