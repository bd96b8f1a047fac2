import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import Button from './Button';
import Overlay from './Overlay';
import TaskError from './TaskError';
import AppText from './AppText';

/** `confirm` holds the main Button's props. With a `task`, its progress and failure show here too. */
export default function Dialog({
  visible,
  title,
  text,
  confirm,
  task,
  closeLabel = 'Cancel',
  onClose,
  children,
}) {
  return (
    <Overlay visible={visible} label={title} onClose={onClose}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {Boolean(text) && <AppText tone="inkSoft">{text}</AppText>}
      {children}
      {task && <TaskError task={task} />}
      <View style={styles.actions}>
        {confirm && <Button pending={task?.pending} {...confirm} />}
        <Button kind="quiet" label={closeLabel} onPress={onClose} />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.xs } });
