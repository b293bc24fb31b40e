import { zodResolver } from '@hookform/resolvers/zod';
import { signInRequestSchema } from '@sunbula/core';
import IconLanguage from '@tabler/icons-react-native/IconLanguage';
import clsx from 'clsx';
import { useForm } from 'react-hook-form';
import { SessionNotice } from '@/components/domain/auth/SessionNotice';
import { FormError } from '@/components/forms/FormError';
import { TextField } from '@/components/forms/TextField';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Gradient } from '@/components/ui/Gradient';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useDrawingScale } from '@/lib/hooks/use-drawing-scale';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { useSignIn } from '@/lib/queries/account';
import { setLanguage, useLanguage } from '@/lib/store/preferences';
import { BRAND_GRADIENT } from '@/lib/theme';
import type { AuthScreenProps } from '../../lib/navigation/routes';

function WelcomeHeader() {
  const { t } = useTranslation();
  const scale = useDrawingScale();
  const isCompact = useWidthClass() !== 'regular';
  const otherLanguage = useLanguage() === 'ar' ? 'en' : 'ar';
  return (
    <View className="overflow-hidden rounded-b-2xl">
      <Gradient colors={BRAND_GRADIENT} />
      <Column className={clsx('pt-3', isCompact ? 'pb-3' : 'pb-6')}>
        <View className={clsx('items-center', isCompact && 'flex-row-reverse flex-wrap justify-between')}>
          <Button
            testID="language-switch"
            variant="header"
            isPill
            icon={IconLanguage}
            label={t('auth.otherLanguage')}
            onPress={() => setLanguage(otherLanguage)}
            className={clsx(!isCompact && '-mb-6 self-end')}
          />
          <View className={clsx('items-center', isCompact ? 'grow flex-row' : 'gap-2')}>
            <Illustration name="logo" size={(isCompact ? 56 : 112) * scale} />
            <Text role="heading" variant={isCompact ? 'title' : 'display'} color="white">
              {t('common.appName')}
            </Text>
          </View>
        </View>
        <Text color="white" isCentered={!isCompact}>
          {t('auth.tagline')}
        </Text>
      </Column>
    </View>
  );
}

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = handleSubmit((credentials) => signIn.mutate(credentials));

  return (
    <Screen header={<WelcomeHeader />}>
      <SessionNotice />
      <TextField
        testID="sign-in-email"
        control={control}
        name="email"
        kind="email"
        label={t('auth.email')}
        invalidMessage={t('auth.emailError')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        testID="sign-in-password"
        control={control}
        name="password"
        kind="password"
        label={t('auth.password')}
        invalidMessage={t('auth.passwordError')}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <FormError error={signIn.error} />
      <Button
        testID="sign-in-submit"
        label={t('auth.signIn')}
        isLoading={signIn.isPending}
        onPress={submitForm}
        className="mt-2"
      />
      <Button
        testID="sign-up-link"
        variant="gold"
        label={t('auth.signUp')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        testID="reset-link"
        variant="link"
        label={t('reset.link')}
        onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
      />
      <Button
        testID="privacy-link"
        variant="link"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}
