import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Colors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { AppText } from './AppText';
import { Column } from './Stack';

export function FieldError({ message, label }: { message: string; label?: string }): ReactNode {
  useAnnouncement(label ? `${label}: ${message}` : message);
  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <Column style={styles.field}>
      <AppText variant="strongCaption">{label}</AppText>
      {children}
      {error ? (
        <FieldError message={error} label={label} />
      ) : (
        hint && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

/** The recessed box that every input sits in. */
export function getInputBoxStyle(
  colors: Colors,
  state: { isFocused?: boolean; hasError?: boolean },
): ViewStyle {
  const idleBorderColor = state.isFocused ? colors.accent : colors.border;
  return {
    ...styles.box,
    backgroundColor: colors.inset,
    borderColor: state.hasError ? colors.danger : idleBorderColor,
  };
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
