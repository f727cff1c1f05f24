import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { ErrorText } from './ErrorText';
import { Column } from './Stack';
import { Text } from './Text';
import { createStylesHook, RADII, SIZES, SPACING, useColors } from './theme';
import { TEXT_VARIANTS } from './typography';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, where the context already names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  /** Outlines the field as invalid, where the caller displays the error text elsewhere. */
  isInvalid?: boolean;
  /** A unit, such as "%". */
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  isInvalid = !!errorMessage,
  suffix,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textSecondary" style={styles.caption}>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text
            color="textSecondary"
            maxFontSizeMultiplier={inputProps.maxFontSizeMultiplier ?? 2}
            style={styles.suffix}
          >
            {suffix}
          </Text>
        )}
        {trailing}
      </View>
      {errorMessage !== undefined && <ErrorText message={errorMessage} style={styles.caption} />}
      {errorMessage === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form string value and its error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  caption: { paddingHorizontal: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.button,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.button - 3,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 148, maxHeight: 320, textAlignVertical: 'top' },
  leading: { marginLeft: SPACING.lg, marginRight: -SPACING.sm },
  suffix: { paddingRight: SPACING.lg },
}));
