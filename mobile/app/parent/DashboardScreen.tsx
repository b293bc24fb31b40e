import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import { useState } from 'react';
import { ChildDashboard } from '@/components/domain/parent/dashboard/ChildDashboard';
import { ChildTabs } from '@/components/domain/parent/dashboard/ChildTabs';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { View } from '@/components/ui/View';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useChildren } from '@/lib/queries/children';
import { useFamilyLanguageSync } from '@/lib/queries/family';
import { useSession } from '@/lib/store/session';
import type { ParentScreenProps } from '../../lib/navigation/routes';

export function DashboardScreen({ navigation }: ParentScreenProps<'Dashboard'>) {
  const { t } = useTranslation();
  const childrenQuery = useChildren();
  const children = childrenQuery.data ?? [];
  const [selectedChildId, setSelectedChildId] = useState(useSession((session) => session.activeChildId));
  const child = children.find(({ id }) => id === selectedChildId) ?? children[0];
  // This screen stays mounted under every other screen of the parent area.
  useFamilyLanguageSync();

  const header = (
    <ScreenHeader
      title={t('dashboard.title')}
      onBack={navigation.goBack}
      trailing={
        <IconButton
          testID="account-settings"
          variant="header"
          icon={IconSettings}
          label={t('account.title')}
          onPress={() => navigation.navigate('AccountSettings')}
        />
      }
    >
      {child && <ChildTabs profiles={children} selectedChildId={child.id} onSelect={setSelectedChildId} />}
    </ScreenHeader>
  );

  return (
    <View testID="parent-dashboard" className="flex-1 bg-background">
      {child ? (
        <ChildDashboard
          child={child}
          header={header}
          onOpenSettings={() => navigation.navigate('ChildSettings', { childId: child.id })}
        />
      ) : (
        <Screen header={header}>
          <QueryState query={childrenQuery}>
            {() => (
              <EmptyState illustration="seedling" message={t('dashboard.noChildren')}>
                <Button
                  testID="dashboard-add-child"
                  icon={IconPlus}
                  label={t('children.addFirst')}
                  onPress={() => navigation.navigate('NewChild')}
                />
              </EmptyState>
            )}
          </QueryState>
        </Screen>
      )}
    </View>
  );
}
