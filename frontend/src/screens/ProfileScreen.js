import NameField from '../components/account/NameField';
import Button from '../components/base/Button';
import Card from '../components/base/Card';
import TaskError from '../components/base/TaskError';
import Page from '../components/layout/Page';
import useNameForm from '../hooks/useNameForm';
import { convoy } from '../services/convoy';

export default function ProfileScreen() {
  const form = useNameForm();
  return (
    <Page tall title="Who is driving?">
      <Card>
        <NameField autoFocus {...form.field('displayName')} onSubmitEditing={() => form.submit()} />
        <TaskError task={form.task} />
        <Button label="Continue" pending={form.task.pending} onPress={() => form.submit()} />
      </Card>
      <Button kind="quiet" label="Sign out" onPress={() => form.task.run(() => convoy.account.signOut())} />
    </Page>
  );
}
