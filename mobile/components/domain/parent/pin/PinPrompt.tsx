import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { FamilyNavigation } from '@/lib/navigation/routes';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useParentAccess } from '@/lib/pin/use-parent-access';
import { useSession } from '@/lib/store/session';
import { PinEntry } from './PinEntry';
import { PinForm } from './PinForm';

/** Asks for the PIN, or for a new one if the family has none or has forgotten it. */
export function PinPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation<FamilyNavigation>();
  const family = useSession((session) => session.family);
  const { unlockArea } = useParentAccess();
  const [isResetting, setIsResetting] = useState(false);
  const openPicker = () => navigation.popTo('ProfilePicker');

  if (!family?.pinHash || isResetting) {
    const mode = isResetting ? 'reset' : 'create';
    const goBack = isResetting ? () => setIsResetting(false) : openPicker;
    return (
      <Screen header={<ScreenHeader title={t(`pin.${mode}Title`)} onBack={goBack} />}>
        <PinForm message={t(`pin.${mode}Message`)} onSaved={unlockArea} />
      </Screen>
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('pin.title')} onBack={openPicker} />}>
      <PinEntry familyId={family.id} pinHash={family.pinHash} onCorrectPin={unlockArea} />
      <Button
        testID="pin-forgot"
        variant="link"
        label={t('pin.forgot')}
        onPress={() => setIsResetting(true)}
      />
    </Screen>
  );
}
