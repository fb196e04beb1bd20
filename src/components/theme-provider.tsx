import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useAppSelector } from '@/store/hooks';
import { darkTheme, lightTheme } from '@/theme/themes';

import { renderPaperIcon } from './ui/icon';

const PAPER_SETTINGS = { icon: renderPaperIcon };

/** Applies the advisor's appearance setting to Paper, the navigators and the system bars. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;
  const navigationTheme = isDark ? DarkTheme : DefaultTheme;
  const { background } = theme.colors;

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <NavigationThemeProvider
        value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}
      >
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </NavigationThemeProvider>
    </PaperProvider>
  );
}
