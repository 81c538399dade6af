import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { useTheme } from '../theme/ThemeProvider';
import { fonts, radius, size, space, typography } from '../theme/tokens';
import { FieldError } from './FieldError';
import { useAreFieldsLocked } from './FieldLock';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type FieldHandle = TextInput;

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** Shown opposite the label, such as "12 left". */
  counter?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Large, spaced digits for a sign-in code. */
  code?: boolean;
  /** Starts one line high and grows with its text, as a chat's input does. */
  grows?: boolean;
  /** Stays editable during a save. */
  neverLocks?: boolean;
  ref?: Ref<FieldHandle>;
}

export function Field({
  label,
  hideLabel = false,
  hint,
  error,
  counter,
  icon,
  trailing,
  code = false,
  grows = false,
  neverLocks = false,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isLocked = useAreFieldsLocked();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <View style={styles.labels}>
          <Text variant="label">{label}</Text>
          <Text variant="meta" color="muted">
            {counter}
          </Text>
        </View>
      )}
      <View style={[styles.box, focused && styles.focused, !!error && styles.refused]}>
        {icon && <Icon name={icon} size={20} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          multiline={grows}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            grows && styles.growing,
            code && styles.code,
          ]}
          {...input}
          {...(isLocked && !neverLocks && { editable: false })}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {!!hint && !error && (
        <Text variant="meta" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  refused: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingVertical: space.md,
    paddingLeft: 0,
    paddingRight: space.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  // A phone's input grows by itself; a browser's has to be told.
  growing: {
    maxHeight: 132,
    ...Platform.select({ web: { fieldSizing: 'content', lineHeight: typography.body.lineHeight } }),
  },
  code: { fontFamily: fonts.extrabold, fontSize: 32, letterSpacing: 10, textAlign: 'center' },
}));
