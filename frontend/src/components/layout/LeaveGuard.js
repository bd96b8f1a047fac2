import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import Dialog from '../base/Dialog';
import { DISCARD_QUESTION } from '../base/FormDialog';

const GOING_BACK = ['GO_BACK', 'POP'];

/** While `when` holds, asks before the user goes back. Moving on after a save passes unasked. */
export default function LeaveGuard({ when }) {
  const navigation = useNavigation();
  const [held, setHeld] = useState(null);
  usePreventRemove(when, ({ data: { action } }) =>
    GOING_BACK.includes(action.type) ? setHeld(action) : navigation.dispatch(action),
  );
  return (
    <Dialog
      {...DISCARD_QUESTION}
      visible={Boolean(held)}
      confirm={{ label: 'Discard', kind: 'danger', onPress: () => navigation.dispatch(held) }}
      onClose={() => setHeld(null)}
    />
  );
}
