import { device } from '../../device/device';
import Button from '../base/Button';
import Card from '../base/Card';
import Notice from '../base/Notice';
import Pill from '../base/Pill';
import Row, { GROW } from '../base/Row';
import AppText from '../base/AppText';
import { locationAdvice } from './location-advice';

const WHY =
  device.platform === 'web'
    ? 'Convoy follows your location during a drive, and only then. A browser reports it while this page is on screen, so keep it open. GPS uses more battery.'
    : 'Convoy needs location set to “Always”, so that a drive goes on while the phone is locked. It is used during a drive, and only then. GPS uses more battery, so plug in for long ones.';

export default function LocationCard({ access, audience }) {
  const advice = locationAdvice(access, device.platform);
  return (
    <Card>
      <Row>
        <AppText variant="heading" style={GROW}>
          Location
        </AppText>
        {access === 'granted' && <Pill status="success" icon="check" label="Ready" />}
      </Row>
      <AppText variant="meta" tone="inkSoft">
        {WHY} {audience}
      </AppText>
      {advice && (
        <>
          <Notice status="danger" text={advice.problem} />
          <AppText variant="strong">{advice.setting}</AppText>
          <Button icon="gear" label="Open Settings" onPress={() => device.openSettings()} />
        </>
      )}
    </Card>
  );
}
