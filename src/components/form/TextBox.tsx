import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { typography } from '@/theme/typography';

import { useFieldStyles } from './Field';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

/** A bordered text input without a label. */
export function TextBox({
  isInvalid = false,
  suffix,
  leading,
  trailing,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.frame,
        frameStyle,
        isFocused && fieldStyles.focusedFrame,
        isInvalid && fieldStyles.invalidFrame,
      ]}
    >
      {leading}
      <TextInput
        autoComplete="off"
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          typography.input,
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.onSurface },
          style,
        ]}
      />
      {suffix !== undefined && (
        <AppText color="onSurfaceVariant" style={styles.suffix}>
          {suffix}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  suffix: { flexShrink: 0, paddingRight: 14 },
});
