/**
 * Reads a browser permission without prompting. Safari and Firefox go on answering "prompt" after a
 * choice that holds for this visit, so the outcome of the last prompt is remembered.
 */
export function browserPermission(name) {
  let answered = 'undetermined';
  // Kept, or the browser may collect it and its listener.
  let watched;
  const query = () => navigator.permissions.query({ name });

  return {
    async access() {
      if (!window.isSecureContext) return 'denied';
      const { state } = await query();
      if (state === 'prompt') return answered;
      answered = 'undetermined';
      return state;
    },
    noteGranted() {
      answered = 'granted';
    },
    noteRefused() {
      answered = 'undetermined';
    },
    async onChange(listener) {
      watched = await query();
      watched.onchange = listener;
    },
  };
}
