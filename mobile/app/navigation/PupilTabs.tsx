import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import IconHome from '@tabler/icons-react-native/IconHome';
import IconHomeHeart from '@tabler/icons-react-native/IconHomeHeart';
import IconTrophy from '@tabler/icons-react-native/IconTrophy';
import clsx from 'clsx';
import { FirstNameBoundary } from '@/components/domain/challenges/FirstNameBoundary';
import { Icon, type TablerIcon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useWidthClass } from '@/lib/hooks/use-width-class';
import { ChallengesScreen } from '../pupil/ChallengesScreen';
import { HomeScreen } from '../pupil/HomeScreen';
import { HomeTasksScreen } from '../pupil/HomeTasksScreen';
import type { PupilTabRoutes } from '../../lib/navigation/routes';

const Tabs = createBottomTabNavigator<PupilTabRoutes>();

const TAB_ICONS: Record<keyof PupilTabRoutes, TablerIcon> = {
  Home: IconHome,
  Challenges: IconTrophy,
  HomeTasks: IconHomeHeart,
};

/** Unlike the library's bar, this one grows with its labels. */
function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const labelVariant = useWidthClass() === 'narrow' ? 'figure' : 'label';
  return (
    <View className="bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary-text' : 'muted';
          return (
            <Touchable
              key={key}
              testID={`tab-${name}`}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className="shrink grow items-center pb-1 pt-2"
            >
              <View
                className={clsx('rounded-full px-5 py-0.5', isSelected ? 'bg-success-background' : 'bg-card')}
              >
                <Icon icon={TAB_ICONS[name as keyof PupilTabRoutes]} color={color} />
              </View>
              <Text variant={labelVariant} color={color} isCentered numberOfLines={1}>
                {descriptors[key]?.options.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function PupilTabs() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: t('home.tab') }}
        layout={({ children }) => <FirstNameBoundary>{children}</FirstNameBoundary>}
      />
      <Tabs.Screen
        name="Challenges"
        component={ChallengesScreen}
        options={{ title: t('challenges.title') }}
      />
      <Tabs.Screen name="HomeTasks" component={HomeTasksScreen} options={{ title: t('homeTasks.title') }} />
    </Tabs.Navigator>
  );
}
