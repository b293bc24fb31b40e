import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import type { ReactNode } from 'react';
import { Column } from '@/components/layout/Column';
import { ApiError } from '@/lib/api';
import { getErrorMessage } from '@/lib/error-message';
import { useTranslation } from '@/lib/hooks/use-translation';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { View } from './View';

export function Skeleton({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-22 rounded-xl bg-inset web:motion-safe:animate-pulse" />
      ))}
    </View>
  );
}

export function ScreenSkeleton() {
  return (
    <Column className="py-4">
      <Skeleton />
    </Column>
  );
}

export function isUnreachableError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unreachable';
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }) {
  const { t } = useTranslation();
  const isUnreachable = isUnreachableError(error);
  return (
    <EmptyState
      testID="error-state"
      illustration={isUnreachable ? 'antenna' : 'seedling'}
      title={isUnreachable ? t('common.needsInternet') : undefined}
      message={getErrorMessage(error, t)}
    >
      <Button icon={IconRefresh} label={t('common.retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Renders a query's data, even if stale; without data, its error or a skeleton. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />;
}
