import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { tv } from 'tailwind-variants';

import { FONT_FAMILIES, TEXT_STYLES } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { IconButton } from './IconButton';
import { Text } from './Text';

const getFieldClasses = tv({
  base: 'flex-row items-center rounded-2xl border-[1.5px] border-border bg-card',
  variants: { isFocused: { true: 'border-primaryText' }, hasError: { true: 'border-error' } },
});

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers, where a placeholder or heading already names the field. */
  isLabelHidden?: boolean;
  /** Starts a `multiline` field at the height of one line. */
  isCompact?: boolean;
  hint?: string;
  errorMessage?: string;
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  isCompact = false,
  hint,
  errorMessage,
  unit,
  secureTextEntry,
  onFocus,
  onBlur,
  className = '',
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const hasError = errorMessage !== undefined;
  const isTall = inputProps.multiline && !isCompact;

  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" weight="semibold">
          {label}
        </Text>
      )}
      <View className={getFieldClasses({ isFocused, hasError })}>
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint ?? unit}
          secureTextEntry={secureTextEntry && !isRevealed}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primaryText}
          maxFontSizeMultiplier={TEXT_STYLES.body.maxScale}
          textAlignVertical={isTall ? 'top' : 'center'}
          className={`max-h-48 min-w-0 flex-1 px-4 py-3 ${isTall ? 'min-h-32' : 'min-h-[50px]'}`}
          style={{
            color: colors.text,
            fontFamily: FONT_FAMILIES.medium,
            fontSize: TEXT_STYLES.heading.fontSize,
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text color="muted" className="pr-4">
            {unit}
          </Text>
        )}
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
            className="mr-1"
          />
        )}
      </View>
      {hasError && (
        <Text role="alert" aria-live="polite" variant="label" color="error">
          {errorMessage}
        </Text>
      )}
      {!hasError && hint !== undefined && (
        <Text variant="label" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
