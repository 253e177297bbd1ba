import { messageOf } from '@pg-booking/client';
import { COLORS } from '@pg-booking/shared/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const CENTRED = 'grow items-center justify-center gap-2 px-6 py-10';

export function Loading({ label = 'Loading…' }: { label?: string }) {
  return (
    <View className={CENTRED}>
      <ActivityIndicator aria-label={label} size="large" color={COLORS.brand.fill} />
      <Text variant="small" tone="muted">
        {label}
      </Text>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className={CENTRED}>
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-well">
        <Icon name={icon} size={40} tone="muted" />
      </View>
      <Text variant="cardTitle" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="small" tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button small className="mt-3 min-w-36" {...action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="This did not load"
      message={messageOf(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized?: boolean;
  refetch: () => unknown;
}

/** Draws a query's data once there is some, and until then its loading or error state. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}) {
  useRefetchOnFocus(query);
  if (query.currentData !== undefined) return children(query.currentData);
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Loading />
  );
}
