import Notice from './Notice';

/** Shows why a `useTask` job failed, with Retry unless trying again cannot help. */
export default function TaskError({ task, style }) {
  if (!task.error) return null;
  const action = task.error.retryable === false ? undefined : { label: 'Retry', onPress: () => task.retry() };
  return <Notice status="danger" text={task.error.message} action={action} style={style} />;
}
