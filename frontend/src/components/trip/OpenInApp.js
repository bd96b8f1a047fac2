import { appInviteLink } from '@convoy/client/trips/invite-link';
import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';

import { convoy } from '../../services/convoy';
import AppText from '../base/AppText';
import Button from '../base/Button';

const isPhoneBrowser = () => Platform.OS === 'web' && /Android|iPhone|iPad/.test(navigator.userAgent);

/** In a phone's browser, hands the invite on to the installed app. Elsewhere it shows nothing. */
export default function OpenInApp({ code }) {
  const serverUrl = useStore(convoy.settings.store, (settings) => settings.serverUrl);
  if (!code || !isPhoneBrowser()) return null;
  return (
    <>
      <Button
        kind="accent"
        icon="mobile-screen"
        label="Open in the app"
        onPress={() => Linking.openURL(appInviteLink(serverUrl, code), '_self')}
      />
      <AppText variant="meta" tone="inkSoft" centered>
        The app keeps sharing while your phone is locked, and a browser does not. If you do not have it, carry
        on here.
      </AppText>
    </>
  );
}
