import { clamp, roundTo } from '@exerta/domain/math';
import { parseDecimal } from '@exerta/domain/parseDecimal';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { FONT_FAMILIES, TEXT_STYLES } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Ruler } from './Ruler';
import type { ProfileForm } from '../useProfileForm';

interface FigureFieldProps {
  control: ProfileForm['form']['control'];
  name: 'birthYear' | 'weight' | 'restingHr' | 'maxHr';
  label: string;
  /** Shown under the figure, usually its unit. */
  caption: string;
  placeholder?: string;
  inputMode?: 'numeric' | 'decimal';
  range: { min: number; max: number };
  /** Where the ruler and the buttons start while the text is not a number. */
  startValue: number;
}

/** A large figure that is typed, stepped with buttons or dragged on a ruler. */
export function FigureField({
  control,
  name,
  label,
  caption,
  placeholder = '0',
  inputMode = 'numeric',
  range,
  startValue,
}: FigureFieldProps): ReactNode {
  const colors = useThemeColors();
  const {
    field: { ref, value: text, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const value = clamp(parseDecimal(text) ?? startValue, range.min, range.max);

  function setValue(newValue: number): void {
    const newText = String(roundTo(clamp(newValue, range.min, range.max), 1));
    if (newText !== text) onChange(newText);
  }

  return (
    <Card className="items-center">
      <View className="flex-row items-center gap-3 self-stretch">
        <IconButton
          variant="raised"
          icon="remove"
          label="Decrease"
          onPress={() => setValue(value - 1)}
        />
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error?.message ?? caption}
          value={text}
          onChangeText={onChange}
          onBlur={onBlur}
          inputMode={inputMode}
          selectTextOnFocus
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primaryText}
          maxFontSizeMultiplier={TEXT_STYLES.hero.maxScale}
          className={`h-20 min-w-0 flex-1 rounded-2xl border-[1.5px] p-0 ${error ? 'border-error' : 'border-border'}`}
          style={{
            color: colors.text,
            fontFamily: FONT_FAMILIES.bold,
            fontSize: TEXT_STYLES.hero.fontSize,
            fontVariant: ['tabular-nums'],
            textAlign: 'center',
          }}
        />
        <IconButton
          variant="raised"
          icon="add"
          label="Increase"
          onPress={() => setValue(value + 1)}
        />
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" color="error" className="text-center">
          {error.message}
        </Text>
      ) : (
        <Text weight="medium" color="muted" className="text-center">
          {caption}
        </Text>
      )}
      <Ruler value={value} range={range} onChange={setValue} />
    </Card>
  );
}
