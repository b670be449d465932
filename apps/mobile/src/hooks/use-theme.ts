import { DarkTheme, DefaultTheme, type Theme } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { Uniwind, useUniwind } from 'uniwind';
import { usePalette } from './use-palette';
import { useUserData } from './use-user-data';

/** Applies the theme chosen in Settings, and gives it in the form that the navigators take. */
export function useAppliedTheme(): Theme {
  const choice = useUserData((data) => data.theme);
  const dark = useUniwind().theme === 'dark';
  const { page } = usePalette();

  useLayoutEffect(() => Uniwind.setTheme(choice), [choice]);
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: page, card: page } };
  }, [dark, page]);
}
