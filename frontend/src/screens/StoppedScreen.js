import Button from '../components/base/Button';
import Notice from '../components/base/Notice';
import Page from '../components/layout/Page';

export default function StoppedScreen({ reason, onRetry }) {
  return (
    <Page title="Something went wrong">
      <Notice status="danger" text={reason} />
      {onRetry && <Button label="Try again" onPress={onRetry} />}
    </Page>
  );
}
