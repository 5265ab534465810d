import { type ReactNode, type Ref, useState } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputInstance,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
  View,
} from 'react-native';

import { radius, sizes, spacing } from '@/constants/layout';
import { fontFamilies, textVariants } from '@/constants/typography';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

export type TextInputProps = Omit<NativeTextInputProps, 'style'> & {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  action?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInputInstance>;
};

export function TextInput(props: TextInputProps) {
  const { label, icon, prefix, suffix, action, invalid, ...inputProps } = props;
  const { colors, isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isEditable = props.editable !== false;
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const frameColors = {
    backgroundColor: isEditable ? colors.surface : colors.surfaceMuted,
    borderColor: invalid ? colors.error : validBorderColor,
  };

  return (
    <View style={[styles.frame, frameColors, action ? styles.frameWithAction : null]}>
      {icon && <Icon name={icon} size={20} color="textSecondary" />}
      {prefix ? <Affix text={prefix} /> : null}
      <NativeTextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { color: isEditable ? colors.text : colors.textSecondary },
        ]}
      />
      {suffix ? <Affix text={suffix} /> : null}
      {action}
    </View>
  );
}

function Affix({ text }: { text: string }) {
  return (
    <Text variant="bodyLarge" color="textSecondary">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.tile,
    borderWidth: 1,
  },
  frameWithAction: { paddingRight: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 0,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.bodyLarge.fontSize,
    // The frame's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
