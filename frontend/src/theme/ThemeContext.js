import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { convoy } from '../services/convoy';
import { day, night } from './palettes';

const ChosenPalette = createContext(null);

/** The palette that a surrounding DrivingTheme chose, or else the one for the phone's appearance. */
export function usePalette() {
  const scheme = useColorScheme();
  return useContext(ChosenPalette) ?? (scheme === 'dark' ? night : day);
}

/** Builds both style sheets once and returns the hook that picks between them. */
export function themedStyles(describe) {
  const byDay = StyleSheet.create(describe(day));
  const byNight = StyleSheet.create(describe(night));
  return function useStyles() {
    return usePalette().isNight ? byNight : byDay;
  };
}

export function DrivingTheme({ children }) {
  const nightMode = useStore(convoy.settings.store, (settings) => settings.nightMode);
  return <ChosenPalette value={{ day, night }[nightMode] ?? null}>{children}</ChosenPalette>;
}
