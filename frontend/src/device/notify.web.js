/** Shown only where the visitor has allowed notifications for the site. Phone browsers refuse them. */
export async function notify(userId, message) {
  if (window.Notification?.permission !== 'granted') return;
  try {
    new Notification('Convoy', { body: message });
  } catch {
    // The same news is on the screen.
  }
}
