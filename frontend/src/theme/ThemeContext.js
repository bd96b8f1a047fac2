import { createContext, useContext } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { createStore, useStore } from 'zustand';

import { convoy } from '../services/convoy';
import { isDarkOutside } from './daylight';
import { day, night } from './palettes';

const ChosenPalette = createContext(null);

// One listener for the app. useColorScheme reads the scheme on every redraw, which in Chromium can swallow its change.
const appearance = createStore(() => Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => appearance.setState(colorScheme, true));

/** The palette that a surrounding DrivingTheme chose, or else the one for the phone's appearance. */
export function usePalette() {
  const scheme = useStore(appearance);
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

/** On Auto, night comes with the phone's dark appearance, or when the sun has set where the car is. */
export function DrivingTheme({ children }) {
  const nightMode = useStore(convoy.settings.store, (settings) => settings.nightMode);
  const dark = useStore(convoy.recorder.store, ({ fix }) => Boolean(fix) && isDarkOutside(fix));
  return (
    <ChosenPalette value={{ day, night, auto: dark ? night : null }[nightMode]}>{children}</ChosenPalette>
  );
}
