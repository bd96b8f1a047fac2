import { useState } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';

import AddressDialog from '../components/account/AddressDialog';
import PasswordDialog from '../components/account/PasswordDialog';
import ServerDialog from '../components/account/ServerDialog';
import ListCard from '../components/base/ListCard';
import ListRow from '../components/base/ListRow';
import { SharedLayer } from '../components/base/ModalLayer';
import Section from '../components/base/Section';
import Segmented from '../components/base/Segmented';
import TaskError from '../components/base/TaskError';
import OfflineNotice from '../components/layout/OfflineNotice';
import Page from '../components/layout/Page';
import NightModeSwitch from '../components/live/NightModeSwitch';
import CrashLogDialog from '../components/settings/CrashLogDialog';
import DeleteAccountDialog from '../components/settings/DeleteAccountDialog';
import ExportDialog from '../components/settings/ExportDialog';
import NameDialog from '../components/settings/NameDialog';
import SignOutDialog from '../components/settings/SignOutDialog';
import { device } from '../device/device';
import useTask from '../hooks/useTask';
import { convoy } from '../services/convoy';

const UNITS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

const FUEL_UNITS = [
  { value: 'l', label: 'Litres' },
  { value: 'usGal', label: 'US gallons' },
  { value: 'ukGal', label: 'UK gallons' },
];

export default function SettingsScreen() {
  const user = useStore(convoy.account.store, (account) => account.user);
  const serverUrl = useStore(convoy.settings.store, (settings) => settings.serverUrl);
  const driving = useStore(convoy.recorder.store, ({ drive }) => Boolean(drive));
  const task = useTask();
  const [dialog, setDialog] = useState(null);
  if (!user) return null;

  const opens = (name) => ({ onPress: () => setDialog(name) });
  const unlessDriving = driving ? { disabled: true, detail: 'Finish your drive first' } : {};
  const close = () => setDialog(null);
  return (
    <Page title="Settings">
      <OfflineNotice text="Changing your account needs one." />
      <Section title="Units">
        <Segmented
          label="Units"
          options={UNITS}
          value={user.units}
          onChange={(units) => task.run(() => convoy.account.updateProfile({ units }))}
        />
        <Segmented
          label="Fuel"
          options={FUEL_UNITS}
          value={user.fuelUnit ?? 'l'}
          onChange={(fuelUnit) => task.run(() => convoy.account.updateProfile({ fuelUnit }))}
        />
        <TaskError task={task} />
      </Section>
      <Section title="Driving screens">
        <NightModeSwitch />
      </Section>
      <Section title="Account">
        <ListCard>
          <ListRow icon="user" label="Profile name" detail={user.displayName} {...opens('name')} />
          <ListRow
            icon="envelope"
            label="E-mail address"
            detail={user.emailVerified ? user.email : `${user.email} (not confirmed)`}
            {...opens('address')}
          />
          <ListRow
            icon="lock"
            label={user.hasPassword ? 'Change password' : 'Set a password'}
            {...opens('password')}
          />
          <ListRow icon="file-export" label="Export my data" {...opens('export')} />
          <ListRow icon="right-from-bracket" label="Sign out" {...opens('signOut')} {...unlessDriving} />
          <ListRow
            icon="users-slash"
            label="Sign out everywhere"
            {...opens('signOutAll')}
            {...unlessDriving}
          />
          <ListRow danger icon="trash" label="Delete account" {...opens('delete')} />
        </ListCard>
      </Section>
      <Section title="This device">
        <ListCard>
          {device.platform !== 'web' && (
            <ListRow
              icon="server"
              label="Server"
              detail={serverUrl}
              {...opens('server')}
              {...unlessDriving}
            />
          )}
          <ListRow
            icon="bug"
            label="Crash log"
            detail="Never sent unless you share it"
            {...opens('crashes')}
          />
          <ListRow
            icon="shield-halved"
            label="Privacy"
            detail="What is shared and stored, and for how long"
            onPress={() => Linking.openURL(`${serverUrl}/privacy`)}
          />
        </ListCard>
      </Section>
      {dialog === 'name' && <NameDialog onClose={close} />}
      {dialog === 'address' && (
        <SharedLayer>
          <AddressDialog user={user} onClose={close} />
        </SharedLayer>
      )}
      {dialog === 'password' && (
        <SharedLayer>
          <PasswordDialog user={user} onClose={close} />
        </SharedLayer>
      )}
      {dialog === 'export' && <ExportDialog onClose={close} />}
      {dialog === 'signOut' && <SignOutDialog onClose={close} />}
      {dialog === 'signOutAll' && <SignOutDialog everywhere onClose={close} />}
      {dialog === 'delete' && <DeleteAccountDialog onClose={close} />}
      {dialog === 'server' && <ServerDialog onClose={close} />}
      {dialog === 'crashes' && <CrashLogDialog onClose={close} />}
    </Page>
  );
}
