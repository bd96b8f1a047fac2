import { useStore } from 'zustand';

import OtherServerDialog from '../components/account/OtherServerDialog';
import PasswordOffer from '../components/account/PasswordOffer';
import ProfileScreen from '../screens/ProfileScreen';
import SignInScreen from '../screens/SignInScreen';
import { convoy } from '../services/convoy';
import SignedInStack from './SignedInStack';

/** The account is required: nothing but Sign in and Profile exists without a named user. */
export default function RootNavigator() {
  const status = useStore(convoy.account.store, (account) => account.status);
  const named = useStore(convoy.account.store, ({ user }) => Boolean(user?.displayName));
  return (
    <>
      {status === 'signedOut' && <SignInScreen />}
      {status === 'signedIn' && (named ? <SignedInStack /> : <ProfileScreen />)}
      {status === 'signedIn' && named && <PasswordOffer />}
      <OtherServerDialog />
    </>
  );
}
