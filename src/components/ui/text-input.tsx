import { use, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useTheme } from 'react-native-paper';

import { fonts } from '@/theme/fonts';
import { sizes } from '@/theme/metrics';

import { MAX_FONT_SCALE } from './text';
import { UserActivityContext } from './user-activity-context';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** The unframed input that every text field in the app is built on. */
export function TextInput({ style, onChangeText, ...props }: TextInputProps): ReactElement {
  const { colors, dark } = useTheme();
  const reportActivity = use(UserActivityContext);
  return (
    <NativeTextInput
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      onChangeText={(text) => {
        reportActivity();
        onChangeText?.(text);
      }}
      style={[styles.input, { color: colors.onSurface }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it misaligns single-line input text on iOS.
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: fonts.bodyLarge.fontFamily,
    fontSize: fonts.bodyLarge.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
