import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { ScrollScreen } from '../components/ScrollScreen';
import { useHideSplashScreen } from '../hooks/useHideSplashScreen';

export function RenderErrorScreen({
  onRetry,
}: {
  onRetry: () => void;
}): ReactNode {
  useHideSplashScreen();
  return (
    <ScrollScreen header={null}>
      <View style={styles.content}>
        <EmptyState
          illustration="error"
          title="Something went wrong"
          message="Everything you saved is still here."
          action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
