import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import type { Action } from './banner';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

export interface FieldAction extends Action {
  icon: IconName;
}

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  icon?: IconName;
  /** Icon buttons at the end of the field. */
  actions?: readonly FieldAction[];
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  icon,
  actions = [],
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outlineVariant;
  const borderColor = errorMessage ? colors.error : validBorderColor;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="labelLarge" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="onSurfaceVariant" />
          </View>
        )}
        <TextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
        {actions.map((action) => (
          <Touchable
            key={action.label}
            aria-label={action.label}
            onPress={action.onPress}
            style={styles.action}
          >
            <Icon name={action.icon} color="onSurfaceVariant" />
          </Touchable>
        ))}
      </View>
      {errorMessage ? (
        <Text role="alert" variant="bodySmall" color="loss">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  icon: { paddingLeft: spacing.md },
  input: { flex: 1, paddingHorizontal: spacing.md },
  action: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
