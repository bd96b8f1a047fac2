// A page has none. Expo's reads the colour scheme on every redraw, which in Chromium can swallow its change.
export default function StatusBar() {
  return null;
}
