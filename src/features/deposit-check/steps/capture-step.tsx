import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { CompactTextProvider } from '@/components/ui/text';
import { useDependencies } from '@/device/dependencies';
import { CHECK_SIDE_LABELS, type CheckSide } from '@/domain/deposit-draft';
import { spacing } from '@/theme/metrics';
import { darkTheme } from '@/theme/themes';

import { CameraPanel, type CapturedPhoto } from '../components/camera-panel';
import { CropPanel } from '../components/crop-panel';
import { StepLayout } from '../components/step-layout';
import type { DraftEditor } from '../hooks/use-draft-editor';

interface CaptureStepProps {
  side: CheckSide;
  editor: DraftEditor;
  onBack: () => void;
  onSaved: () => void;
}

/** Photographs and crops one side. It is dark in both appearances, as camera apps are. */
export function CaptureStep({ side, editor, onBack, onSaved }: CaptureStepProps): ReactElement {
  const { fileStore } = useDependencies();
  const isFocused = useIsFocused();
  const [capturedPhoto, setCapturedPhoto] = useState<CapturedPhoto | null>(null);
  useEffect(() => () => void fileStore.clearPhotoCache(), [fileStore]);

  function retakePhoto(): void {
    setCapturedPhoto(null);
    void fileStore.clearPhotoCache();
  }

  return (
    <ThemeProvider theme={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      <StepLayout
        title={`${CHECK_SIDE_LABELS[side]} of check`}
        stepNumber={2}
        onBack={capturedPhoto ? retakePhoto : onBack}
      >
        {/* It scrolls only when large text leaves the photo too little room. */}
        <ScreenScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <CompactTextProvider>
            {capturedPhoto ? (
              <CropPanel
                side={side}
                capturedPhoto={capturedPhoto}
                editor={editor}
                onRetake={retakePhoto}
                onSaved={onSaved}
              />
            ) : (
              <CameraPanel side={side} onCapture={setCapturedPhoto} />
            )}
          </CompactTextProvider>
        </ScreenScrollView>
      </StepLayout>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
