import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';

const SHORTCUTS = [
  { screen: 'EarningForm', icon: 'add-circle-outline', labelKey: 'earnings.add' },
  { screen: 'ExpenseForm', icon: 'receipt-outline', labelKey: 'expenses.add' },
] as const;

/** Each button is as wide as its label needs, and they stack rather than wrap a label. */
export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.row}>
      {SHORTCUTS.map(({ screen, icon, labelKey }) => (
        <View key={screen} style={styles.shortcut}>
          <Button
            variant="secondary"
            icon={icon}
            label={t(labelKey)}
            onPress={() => navigation.navigate(screen)}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  shortcut: { flexGrow: 1 },
});
