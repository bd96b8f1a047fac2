import Button from '../base/Button';
import Card from '../base/Card';
import Pill from '../base/Pill';
import Row from '../base/Row';
import AppText from '../base/AppText';

/** A trip or drive that is planned or going on, with the one thing to do about it. */
export default function UnderWayCard({ pill, title, action }) {
  return (
    <Card>
      <Row>
        <Pill {...pill} />
      </Row>
      <AppText variant="heading">{title}</AppText>
      <Button kind="accent" {...action} />
    </Card>
  );
}
