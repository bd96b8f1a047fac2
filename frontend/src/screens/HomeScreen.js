import { useStore } from 'zustand';

import ProveAddress from '../components/account/ProveAddress';
import Button from '../components/base/Button';
import Card from '../components/base/Card';
import Row from '../components/base/Row';
import Section from '../components/base/Section';
import DriveCard from '../components/drive/DriveCard';
import NoDrives from '../components/drive/NoDrives';
import OtherTrips from '../components/home/OtherTrips';
import UnderWay from '../components/home/UnderWay';
import OfflineNotice from '../components/layout/OfflineNotice';
import Page from '../components/layout/Page';
import { convoy } from '../services/convoy';

const SHARE_OF_ROW = { flexGrow: 1 };

export default function HomeScreen({ navigation }) {
  const recent = useStore(convoy.drives.store, (drives) => drives.recent);
  const driving = useStore(convoy.recorder.store, ({ drive }) => Boolean(drive));
  return (
    <Page tall title="Where to today?">
      <UnderWay />
      <Card>
        <Button icon="plus" label="Create trip" onPress={() => navigation.navigate('TripSetup')} />
        <Row style={{ flexWrap: 'wrap' }}>
          <Button
            kind="outline"
            label="Join trip"
            style={SHARE_OF_ROW}
            onPress={() => navigation.navigate('JoinTrip')}
          />
          <Button
            kind="outline"
            label="Start solo drive"
            disabled={driving}
            style={SHARE_OF_ROW}
            onPress={() => navigation.navigate('LocationGate', { solo: true })}
          />
        </Row>
      </Card>
      <OtherTrips />
      <OfflineNotice text="Drives are saved on this phone and backed up later." />
      <ProveAddress />
      <Section title="Last drives">
        {recent.map((drive) => (
          <DriveCard key={drive.id} drive={drive} />
        ))}
        {recent.length === 0 && <NoDrives />}
      </Section>
    </Page>
  );
}
