// A full disk cannot record that Stop was tapped, but it can still delete. So a drive leaves a mark in
// the preferences while it runs. Past 1,024 characters, iOS keeps a preference in a file of its own.
const FILLER = ' '.repeat(4096);

export function createRunningMark({ device, account }) {
  const key = () => `drive-running.${account.store.getState().owner.key}`;
  return {
    /** Says whether the mark could be made. */
    set: () =>
      device.prefs.set(key(), FILLER).then(
        () => true,
        () => false,
      ),
    remove: () => device.prefs.remove(key()),
    wasRemoved: () =>
      device.prefs.get(key()).then(
        (mark) => mark === null,
        () => false,
      ),
  };
}
