import { StyleSheet, TextInput, View } from 'react-native';

import { radius } from '@/constants/layout';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { Row, Text } from '@/shared/components';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  invalid: boolean;
  /** Receives digits only, at most CODE_LENGTH of them. */
  onChange: (code: string) => void;
}

/** One invisible input covers the boxes, so that paste, autofill and screen readers all work. */
export function CodeInput({ value, invalid, onChange }: CodeInputProps) {
  const { colors } = useAppTheme();

  function getBorderColor(index: number) {
    if (invalid) {
      return colors.error;
    }
    return index === value.length ? colors.primary : colors.outline;
  }

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
            ]}
          >
            <Text variant="headline" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      {/* maxLength would cut a pasted "004 217" before its space is removed. */}
      <TextInput
        aria-label="6-digit code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.transparent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.tile,
  },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, outlineWidth: 0 },
});
