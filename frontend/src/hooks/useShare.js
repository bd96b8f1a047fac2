import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { Share } from 'react-native';

import useTask from './useTask';

/** `copied` is the text that last went to the clipboard. */
export default function useShare() {
  const task = useTask();
  const [copied, setCopied] = useState(null);

  async function toClipboard(text) {
    if (!(await Clipboard.setStringAsync(text))) throw new Error('Copying was not allowed here.');
    setCopied(text);
  }

  // Most desktop browsers have no share sheet, so there the text is copied instead.
  const toShareSheet = (message) =>
    Share.share({ message }).catch((error) => error.name === 'AbortError' || toClipboard(message));

  return {
    task,
    copied,
    copy: (text) => task.run(() => toClipboard(text)),
    share: (text) => task.run(() => toShareSheet(text)),
  };
}
