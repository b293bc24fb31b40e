import IconLock from '@tabler/icons-react-native/IconLock';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';
import { RemoveDownloadsButton } from '@/components/domain/downloads/RemoveDownloadsButton';
import { DeleteAccountButton } from '@/components/domain/parent/account/DeleteAccountButton';
import { LanguagePicker } from '@/components/domain/parent/account/LanguagePicker';
import { SettingsRow } from '@/components/domain/parent/account/SettingsRow';
import { SignOutButton } from '@/components/domain/parent/account/SignOutButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TitleText } from '@/components/ui/TitleText';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useChildren } from '@/lib/queries/children';
import { useSession } from '@/lib/store/session';
import type { ParentScreenProps } from '../../lib/navigation/routes';

export function AccountSettingsScreen({ navigation, route }: ParentScreenProps<'AccountSettings'>) {
  const { t } = useTranslation();
  const family = useSession((session) => session.family);
  const children = useChildren().data ?? [];

  function openPinForm() {
    navigation.setParams({ isPinChanged: false });
    navigation.navigate('ChangePin');
  }

  return (
    <Screen header={<ScreenHeader title={t('account.title')} onBack={navigation.goBack} />}>
      {family && (
        <Card>
          <TitleText text={family.displayName} />
          <TitleText variant="caption" color="muted" text={family.email} />
        </Card>
      )}
      <Text role="heading" variant="label">
        {t('account.children')}
      </Text>
      {children.map(({ id, firstName, grade, avatarId }) => (
        <SettingsRow
          key={id}
          testID={`edit-child-${id}`}
          leading={<Avatar avatarId={avatarId} size={48} />}
          title={firstName}
          subtitle={t('common.grade', { context: String(grade) })}
          onPress={() => navigation.navigate('ChildSettings', { childId: id })}
        />
      ))}
      <SettingsRow
        testID="settings-add-child"
        leading={<Icon icon={IconPlus} color="primary-text" />}
        title={t('children.add')}
        color="primary-text"
        onPress={() => navigation.navigate('NewChild')}
      />
      <LanguagePicker />
      <Text role="heading" variant="label">
        {t('account.account')}
      </Text>
      <SettingsRow
        testID="change-pin"
        leading={<Icon icon={IconLock} />}
        title={t('account.changePin')}
        onPress={openPinForm}
      />
      {route.params?.isPinChanged && (
        <Notice testID="pin-changed" tone="success" message={t('account.pinChanged')} />
      )}
      <SettingsRow
        testID="privacy-link"
        leading={<Icon icon={IconShieldLock} />}
        title={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <RemoveDownloadsButton />
      <SignOutButton />
      <DeleteAccountButton />
    </Screen>
  );
}
