import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { radii, sizes } from '@/theme/metrics';

import { useAnnouncement, type Action } from './banner';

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
      action={action}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // ScreenLayout has already applied the safe area that Snackbar would add.
  wrapper: { paddingBottom: 0 },
  toast: { margin: sizes.gutter, borderRadius: radii.control },
});
