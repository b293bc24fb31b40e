import { PinForm } from '@/components/domain/parent/pin/PinForm';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useTranslation } from '@/lib/hooks/use-translation';
import type { ParentScreenProps } from '../../lib/navigation/routes';

export function ChangePinScreen({ navigation }: ParentScreenProps<'ChangePin'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('account.changePin')} onBack={navigation.goBack} />}>
      <PinForm
        message={t('pin.resetMessage')}
        onSaved={() => navigation.isFocused() && navigation.popTo('AccountSettings', { isPinChanged: true })}
      />
    </Screen>
  );
}
