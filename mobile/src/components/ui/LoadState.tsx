import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '../../theme';
import { EmptyState } from './EmptyState';

const PATIENCE_MS = 15_000;

export function OfflineState(): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="You're offline"
      message="This needs a connection. It will load when you are back online."
    />
  );
}

interface SkeletonProps {
  rows?: number;
}

export function Skeleton({ rows = 3 }: SkeletonProps): ReactElement {
  const backgroundColor = usePalette().fill;
  return (
    <View role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.row, { backgroundColor }]} />
      ))}
    </View>
  );
}

interface LoadStateProps extends SkeletonProps {
  query: { error: { message: string } | null; refetch: () => unknown };
  online: boolean;
}

/** Stands in for data that is not there: a skeleton, a retry after 15 s, an error, or offline. */
export function LoadState({ query, online, rows }: LoadStateProps): ReactElement {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = slow || !online ? undefined : setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [slow, online]);

  if (!online) {
    return <OfflineState />;
  }
  if (!query.error && !slow) {
    return <Skeleton rows={rows} />;
  }
  const retry = (): void => {
    setSlow(false);
    query.refetch();
  };
  return (
    <EmptyState
      icon={query.error ? 'alert-circle-outline' : 'hourglass-outline'}
      title={query.error ? 'That did not load' : 'This is taking a while'}
      message={query.error?.message ?? 'The server has not answered yet.'}
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.md },
  row: { height: 88, borderRadius: radius.card },
});
