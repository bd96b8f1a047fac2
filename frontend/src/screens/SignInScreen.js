import { useState } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';

import AccountNotice from '../components/account/AccountNotice';
import CodeSignIn from '../components/account/CodeSignIn';
import PasswordSignIn from '../components/account/PasswordSignIn';
import ServerDialog from '../components/account/ServerDialog';
import StillRecording from '../components/account/StillRecording';
import Button from '../components/base/Button';
import Card from '../components/base/Card';
import Notice from '../components/base/Notice';
import Segmented from '../components/base/Segmented';
import AppText from '../components/base/AppText';
import OfflineNotice from '../components/layout/OfflineNotice';
import Page from '../components/layout/Page';
import OpenInApp from '../components/trip/OpenInApp';
import { device } from '../device/device';
import useAwaitedCode from '../hooks/useAwaitedCode';
import { convoy } from '../services/convoy';
import { openedInvite } from '../services/invite';

const WAYS = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'signUp', label: 'Sign up' },
];

export default function SignInScreen() {
  const invite = useStore(openedInvite, (opened) => opened.invite);
  const serverUrl = useStore(convoy.settings.store, (settings) => settings.serverUrl);
  const [way, setWay] = useState(invite ? 'signUp' : 'signIn');
  const awaited = useAwaitedCode('signIn');
  const [wentBack, setWentBack] = useState(false);
  const [choosingServer, setChoosingServer] = useState(false);

  return (
    <Page tall branded title="Convoy" subtitle="Drive together, and lose nobody.">
      <Card>
        <AccountNotice />
        <StillRecording />
        <OfflineNotice text="Signing in needs one." />
        {!serverUrl && <Notice text="First choose your server below, or open an invite link." />}
        {invite && <Notice icon="car" text="You are invited to a trip. Sign up or sign in to join it." />}
        {invite && <OpenInApp code={invite.code} />}
        {awaited && !wentBack ? (
          <CodeSignIn awaited={awaited} onBack={() => setWentBack(true)} />
        ) : (
          <>
            <Segmented label="Sign in or sign up" options={WAYS} value={way} onChange={setWay} />
            <PasswordSignIn
              way={way}
              initialEmail={awaited?.email ?? ''}
              onCodeSent={() => setWentBack(false)}
            />
            {way === 'signIn' && (
              <AppText variant="meta" tone="inkSoft" centered>
                Forgot your password? A code signs you in, and you can then set a new one.
              </AppText>
            )}
          </>
        )}
      </Card>
      {device.platform !== 'web' && (
        <Button
          kind="quiet"
          icon="server"
          label={serverUrl ?? 'Choose a server'}
          onPress={() => setChoosingServer(true)}
        />
      )}
      {serverUrl && (
        <Button
          kind="quiet"
          icon="shield-halved"
          label="Privacy"
          onPress={() => Linking.openURL(`${serverUrl}/privacy`)}
        />
      )}
      {choosingServer && <ServerDialog onClose={() => setChoosingServer(false)} />}
    </Page>
  );
}
