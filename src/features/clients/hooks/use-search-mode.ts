import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAndroidBack } from '@/components/ui/use-android-back';

export interface SearchMode {
  /** True from the field's first focus until Cancel, so closing the keyboard moves no row. */
  isActive: boolean;
  isFieldFocused: boolean;
  handleFocus: () => void;
  handleBlur: () => void;
  cancelSearch: () => void;
}

interface SearchModeOptions {
  onStart: () => void;
  onCancel: () => void;
}

export function useSearchMode({ onStart, onCancel }: SearchModeOptions): SearchMode {
  const isScreenFocused = useIsFocused();
  const [isActive, setIsActive] = useState(false);
  const [isFieldFocused, setIsFieldFocused] = useState(false);

  function handleFocus(): void {
    setIsActive(true);
    setIsFieldFocused(true);
    onStart();
  }

  function cancelSearch(): void {
    Keyboard.dismiss();
    setIsActive(false);
    onCancel();
  }

  useAndroidBack(cancelSearch, { isEnabled: isActive && isScreenFocused });

  // A tap on a result leaves the keyboard open, where it would cover the next screen.
  useEffect(() => {
    if (isFieldFocused && !isScreenFocused) Keyboard.dismiss();
  }, [isFieldFocused, isScreenFocused]);

  return {
    isActive,
    isFieldFocused,
    handleFocus,
    handleBlur: () => setIsFieldFocused(false),
    cancelSearch,
  };
}
