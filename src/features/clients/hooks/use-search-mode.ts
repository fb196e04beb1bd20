import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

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

  const handleBackPress = useEffectEvent(() => {
    cancelSearch();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isActive || !isScreenFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isActive, isScreenFocused]);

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
