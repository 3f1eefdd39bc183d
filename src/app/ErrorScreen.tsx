import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { StatusMessage } from '@/components/ui/StatusMessage';

/** Takes the whole window when the app cannot show its screens. */
export function ErrorScreen(props: Omit<ComponentProps<typeof StatusMessage>, 'tone'>): ReactNode {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <StatusMessage tone="danger" {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
