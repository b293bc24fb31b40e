import IconPlus from '@tabler/icons-react-native/IconPlus';
import { SessionNotice } from '@/components/domain/auth/SessionNotice';
import { ProfileTile } from '@/components/domain/children/ProfileTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { QueryState } from '@/components/ui/QueryState';
import { getAvatarName } from '@/lib/constants/avatars';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useChildren } from '@/lib/queries/children';
import { useSession } from '@/lib/store/session';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { getSeriesColor } from '@/lib/theme';
import type { FamilyScreenProps } from '../../lib/navigation/routes';

export function ProfilePickerScreen({ navigation }: FamilyScreenProps<'ProfilePicker'>) {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() === 'narrow';
  const childrenQuery = useChildren();
  const selectChild = useSession((session) => session.selectChild);

  function openHome(childId: string) {
    selectChild(childId);
    navigation.navigate('Pupil');
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('children.pickerTitle')}
          subtitle={t('children.pickerSubtitle')}
          trailing={<Illustration name="logo" size={64} />}
        />
      }
    >
      <SessionNotice />
      <QueryState query={childrenQuery}>
        {(children) => (
          <Grid columnCount={isNarrow ? 1 : 2}>
            {children.map(({ id, firstName, grade, avatarId }, index) => (
              <ProfileTile
                key={id}
                testID={`profile-${id}`}
                title={firstName}
                subtitle={t('common.grade', { context: String(grade) })}
                onPress={() => openHome(id)}
                color={getSeriesColor(index)}
                renderPicture={(size) => <Illustration name={getAvatarName(avatarId)} size={size} />}
              />
            ))}
            <ProfileTile
              testID="add-child"
              title={t(children.length === 0 ? 'children.addFirst' : 'children.add')}
              onPress={() => navigation.navigate('AddChild')}
              renderPicture={(size) => <Icon icon={IconPlus} color="primary-text" size={size} />}
            />
            <ProfileTile
              testID="profile-parent"
              title={t('children.parent')}
              onPress={() => navigation.navigate('Parent')}
              renderPicture={(size) => <Illustration name="lock" size={size} />}
            />
          </Grid>
        )}
      </QueryState>
    </Screen>
  );
}
