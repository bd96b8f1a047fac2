const KEYS = [' ', 'Enter'];

/**
 * Props that make a View a hold button. Unlike a Pressable it lets go at once on release, and never before:
 * not when the finger slides off, a scroll begins or the browser offers its menu.
 */
export function holdHandlers({ press, release }) {
  const onKey = (act) => (event) => {
    if (!KEYS.includes(event.key)) return;
    event.preventDefault();
    if (!event.repeat) act();
  };
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: () => {
      press();
      // On Android, true keeps native views from taking the touch.
      return true;
    },
    onResponderRelease: () => release(),
    onResponderTerminate: () => release(),
    onContextMenu: (event) => event.preventDefault(),
    onKeyDown: onKey(press),
    onKeyUp: onKey(release),
    onBlur: () => release(),
  };
}
