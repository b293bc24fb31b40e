import IconPlus from '@tabler/icons-react-native/IconPlus';
import type { PropsWithChildren } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Avatar } from '@/components/ui/Avatar';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useChildren } from '@/lib/queries/children';
import { useSession } from '@/lib/store/session';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import type { FamilyScreenProps } from '../navigation/routes';

interface ProfileTileProps extends PropsWithChildren {
  testID: string;
  title: string;
  subtitle?: string;
  onPress(): void;
}

function ProfileTile({ title, subtitle, children, ...props }: ProfileTileProps) {
  return (
    <Touchable {...props} className="grow items-center rounded-xl border-b-4 border-border bg-card px-2 py-4">
      <View className="mb-2 h-24 w-24 items-center justify-center rounded-full bg-success-background">
        {children}
      </View>
      <Text variant="heading" isCentered className="self-stretch">
        {title}
      </Text>
      {subtitle ? (
        <Text color="muted" isCentered className="self-stretch">
          {subtitle}
        </Text>
      ) : null}
    </Touchable>
  );
}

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
      <QueryState query={childrenQuery}>
        {(children) => (
          <Grid columnCount={isNarrow ? 1 : 2}>
            {children.map(({ id, firstName, grade, avatarId }) => (
              <ProfileTile
                key={id}
                testID={`profile-${id}`}
                title={firstName}
                subtitle={t('common.grade', { context: String(grade) })}
                onPress={() => openHome(id)}
              >
                <Avatar avatarId={avatarId} size={86} />
              </ProfileTile>
            ))}
            <ProfileTile
              testID="add-child"
              title={t(children.length === 0 ? 'children.addFirst' : 'children.add')}
              onPress={() => navigation.navigate('AddChild')}
            >
              <Icon icon={IconPlus} color="primary-text" size={44} />
            </ProfileTile>
            <ProfileTile
              testID="profile-parent"
              title={t('children.parent')}
              onPress={() => navigation.navigate('Parent')}
            >
              <Illustration name="lock" size={56} />
            </ProfileTile>
          </Grid>
        )}
      </QueryState>
    </Screen>
  );
}
