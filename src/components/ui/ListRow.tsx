import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import type { ColorName, Tone } from '@/theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';
import { SpacedRow } from './Stack';
import { Touchable } from './Touchable';

/** One line of a row: text at the start, and an optional value at the end. */
export interface RowLine {
  text: string;
  value?: string;
  valueColor?: ColorName;
}

interface ListRowProps {
  title: string | RowLine;
  details?: readonly (string | RowLine)[];
  icon?: IconName;
  tone?: Tone;
  chartColor?: ColorName;
  /** A control or icon at the end of the row. */
  accessory?: ReactNode;
  onPress?: () => void;
}

function Line({ line, isTitle }: { line: string | RowLine; isTitle?: boolean }): ReactNode {
  const { text, value, valueColor }: RowLine = typeof line === 'string' ? { text: line } : line;
  const variant = isTitle ? 'label' : 'caption';
  const color = isTitle ? 'text' : 'secondaryText';
  return (
    <SpacedRow gap="sm" style={styles.line}>
      <AppText variant={variant} color={color}>
        {text}
      </AppText>
      {value !== undefined && (
        <AppText variant={variant} color={valueColor ?? color} isTabular style={styles.value}>
          {value}
        </AppText>
      )}
    </SpacedRow>
  );
}

export function ListRow({
  title,
  details = [],
  icon,
  tone,
  chartColor,
  accessory,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} chartColor={chartColor} />}
      <View style={styles.lines}>
        <Line line={title} isTitle />
        {details.map((line, index) => (
          <Line key={index} line={line} />
        ))}
      </View>
      {accessory}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A row that opens another screen. */
export function LinkRow(props: Omit<ListRowProps, 'accessory'> & { onPress: () => void }): ReactNode {
  return <ListRow {...props} accessory={<Icon name="chevron-forward" color="secondaryText" size={18} />} />;
}

interface SwitchRowProps extends Pick<ListRowProps, 'details' | 'icon' | 'tone'> {
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const control = (
    <Switch
      accessible
      accessibilityLabel={props.title}
      value={isOn}
      onValueChange={onChange}
      hitSlop={spacing.md}
      thumbColor={colors.onPrimary}
      trackColor={{ true: colors.primary, false: colors.switchTrack }}
    />
  );
  return <ListRow {...props} accessory={control} />;
}

/** A label and its value, as in a receipt. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <SpacedRow accessible style={styles.valueRow}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant="label" isTabular style={styles.value}>
        {value}
      </AppText>
    </SpacedRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1 },
  line: { alignItems: 'flex-start' },
  value: { flexShrink: 0 },
  valueRow: { paddingVertical: spacing.md },
});
