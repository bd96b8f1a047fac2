import Button from '../base/Button';
import Card from '../base/Card';
import Pill from '../base/Pill';
import Row from '../base/Row';
import AppText from '../base/AppText';

/** A trip or drive that is planned or going on, with the one thing to do about it. `children` sit beside its pill. */
export default function UnderWayCard({ pill, title, text, action, children }) {
  return (
    <Card>
      <Row>
        <Pill {...pill} />
        {children}
      </Row>
      <AppText variant="heading">{title}</AppText>
      {Boolean(text) && <AppText tone="inkSoft">{text}</AppText>}
      <Button kind="accent" {...action} />
    </Card>
  );
}
