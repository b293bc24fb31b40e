import { ATTEMPT_PAGE_SIZE, type Child } from '@sunbula/core';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeTaskReview } from '@/components/domain/home-tasks/HomeTaskReview';
import { FormError } from '@/components/forms/FormError';
import { Column } from '@/components/layout/Column';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { isUnreachableError } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/hooks/use-translation';
import { useActivityHistory } from '@/lib/queries/dashboard';
import { SettingsRow } from '../account/SettingsRow';
import { ChildOverview } from './ChildOverview';
import { HistoryRow } from './HistoryRow';

function HistoryFooter({ history }: { history: ReturnType<typeof useActivityHistory> }) {
  const { t } = useTranslation();
  const { error, isFetchNextPageError, hasNextPage } = history;
  // The overview already reports a missing connection.
  const hasRefreshFailed = error !== null && !isFetchNextPageError && !isUnreachableError(error);
  return (
    <Column className="gap-3 pb-2">
      {(hasRefreshFailed || isFetchNextPageError) && <FormError error={error} />}
      {(hasRefreshFailed || hasNextPage) && (
        <Button
          testID="load-history"
          variant="outline"
          label={t(hasRefreshFailed ? 'common.retry' : 'dashboard.showMore')}
          isLoading={history.isFetching}
          onPress={() => (hasRefreshFailed ? history.refetch() : history.fetchNextPage())}
        />
      )}
    </Column>
  );
}

interface ChildDashboardProps {
  child: Child;
  header: ReactNode;
  onOpenSettings(): void;
}

/** One virtualized list: the overview is its header and the activity history its rows. */
export function ChildDashboard({ child, header, onOpenSettings }: ChildDashboardProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const history = useActivityHistory(child.id);
  const hasAttempts = Boolean(history.data?.length);
  const canLoadPage = history.hasNextPage && !history.isFetching && !history.isError;

  return (
    <FlatList
      data={history.data}
      renderItem={({ item }) => (
        <Column className="pb-3">
          <HistoryRow testID={`history-${item.id}`} child={child} attempt={item} />
        </Column>
      )}
      initialNumToRender={ATTEMPT_PAGE_SIZE}
      onEndReached={() => canLoadPage && history.fetchNextPage()}
      onEndReachedThreshold={0.5}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListHeaderComponent={
        <>
          {header}
          <Column key={child.id} className="gap-3 pb-3 pt-4">
            <ChildOverview child={child} hasAttempts={hasAttempts} />
            <HomeTaskReview childId={child.id} />
            <SettingsRow
              testID="child-settings"
              leading={<Avatar avatarId={child.avatarId} size={48} />}
              title={t('account.childSettings')}
              subtitle={t('common.grade', { context: String(child.grade) })}
              onPress={onOpenSettings}
            />
            {hasAttempts && (
              <Text role="heading" variant="label">
                {t('dashboard.history')}
              </Text>
            )}
          </Column>
        </>
      }
      ListFooterComponent={<HistoryFooter history={history} />}
    />
  );
}
