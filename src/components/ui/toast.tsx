import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { radii, sizes } from '@/theme/metrics';

import type { Action } from './banner';
import { BottomInsetContext } from './bottom-inset-context';
import { MAX_COMPACT_FONT_SCALE } from './text';
import { useAnnouncement } from './use-announcement';

interface ToastProps {
  message: string;
  action?: Action;
  onDismiss: () => void;
}

/** A brief message at the bottom of a screen's body. Change its `key` to restart its timer. */
export function Toast({ message, action, onDismiss }: ToastProps): ReactElement {
  useAnnouncement(message);
  return (
    <Snackbar
      visible
      elevation={0}
      action={action && { ...action, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE }}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      onDismiss={onDismiss}
      // Snackbar would add the safe area even above a footer or the tab bar.
      wrapperStyle={{ paddingBottom: use(BottomInsetContext) }}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  toast: { margin: sizes.gutter, borderRadius: radii.control },
});
