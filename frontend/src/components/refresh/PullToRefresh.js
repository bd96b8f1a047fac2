import useTask from '../../hooks/useTask';
import { convoy } from '../../services/convoy';
import PullControl from './PullControl';

/** The `refreshControl` of a tab's scrolling content: it fetches what the account's other phones have changed. */
export default function PullToRefresh(props) {
  const task = useTask();
  const refresh = () => task.run(() => Promise.all([convoy.sync.refresh(), convoy.trips.refresh()]));
  return <PullControl {...props} refreshing={task.pending} onRefresh={refresh} />;
}
