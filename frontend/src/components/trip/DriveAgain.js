import { copyOf } from '@convoy/core/planning/edits';
import { useNavigation } from '@react-navigation/native';

import useTask from '../../hooks/useTask';
import Button from '../base/Button';
import TaskError from '../base/TaskError';

/** Opens Trip Setup on the itinerary of the past trip that `load()` resolves to. */
export default function DriveAgain({ load }) {
  const navigation = useNavigation();
  const task = useTask();

  async function open() {
    const { name, stops, avoid } = await load();
    navigation.navigate('TripSetup', { plan: { name, avoid, stops: copyOf(stops) } });
  }

  return (
    <>
      <TaskError task={task} />
      <Button
        kind="outline"
        icon="rotate-right"
        label="Drive this again"
        pending={task.pending}
        onPress={() => task.run(open)}
      />
    </>
  );
}
