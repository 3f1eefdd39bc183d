import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/metrics';
import { AppText } from './AppText';
import { IconTile, type IconName } from './Icon';
import { Column, Row } from './Stack';

export interface ExplainerPoint {
  icon: IconName;
  title: string;
  detail: string;
}

interface ExplainerProps {
  headline: string;
  message: string;
  points: ExplainerPoint[];
}

/** Explains a feature or a permission: a headline, one sentence and a few points. */
export function Explainer({ headline, message, points }: ExplainerProps): ReactNode {
  return (
    <Column gap="lg" style={styles.explainer}>
      <Column gap="sm">
        <AppText role="heading" variant="title">
          {headline}
        </AppText>
        <AppText color="secondaryText">{message}</AppText>
      </Column>
      {points.map(({ icon, title, detail }) => (
        <Row key={title} accessible>
          <IconTile name={icon} />
          <View style={styles.pointText}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {detail}
            </AppText>
          </View>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  explainer: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  pointText: { flex: 1 },
});
