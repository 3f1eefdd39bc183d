import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { surface: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { surface: 'card', border: 'border', content: 'text' },
  destructive: { surface: 'dangerFill', border: 'dangerFill', content: 'danger' },
  text: { surface: null, border: null, content: 'accent' },
} as const satisfies Record<
  string,
  { surface: ColorName | null; border: ColorName | null; content: ColorName }
>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { surface, border, content } = VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        surface && { backgroundColor: colors[surface], borderColor: colors[border], borderWidth: 1 },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={variant === 'secondary' ? 'accent' : content} />
      )}
      <AppText variant="label" color={content} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function DeleteButton(props: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>): ReactNode {
  return <Button variant="destructive" icon="trash-outline" {...props} />;
}

interface IconButtonProps {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'text';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { surface, border, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.iconButton,
        surface && { backgroundColor: colors[surface], borderColor: colors[border], borderWidth: 1 },
      ]}
    >
      <Icon name={icon} color={content} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
