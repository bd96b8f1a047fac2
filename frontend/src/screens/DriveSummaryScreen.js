import DriveReview from '../components/drive/DriveReview';
import Page from '../components/layout/Page';
import { overHome } from '../navigation/stack-state';

export default function DriveSummaryScreen({ navigation, route }) {
  return (
    <Page title="Drive summary">
      <DriveReview {...route.params} onDone={() => navigation.reset(overHome())} />
    </Page>
  );
}
