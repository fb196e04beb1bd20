import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/brand-mark';
import { useColors } from '@/theme/themes';

/** A blur under an opaque layer: large figures stay legible through a blur, and Android has none. */
export function PrivacyCover(): ReactElement {
  return (
    <BlurView intensity={100} style={StyleSheet.absoluteFill}>
      <View
        accessible
        role="img"
        aria-label="Content hidden"
        style={[styles.cover, { backgroundColor: useColors().background }]}
      >
        <BrandMark size={72} />
      </View>
    </BlurView>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
