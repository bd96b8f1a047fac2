import { useState } from 'react';

import Dialog from './Dialog';

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  text: 'What you entered has not been saved.',
  closeLabel: 'Keep editing',
};

/** A Dialog around a `useForm`, which asks before it drops anything typed. */
export default function FormDialog({ title, text, form, saveLabel = 'Save', onClose, children }) {
  const [asking, setAsking] = useState(false);
  if (asking) {
    return (
      <Dialog
        {...DISCARD_QUESTION}
        confirm={{ label: 'Discard', kind: 'danger', onPress: onClose }}
        onClose={() => setAsking(false)}
      />
    );
  }
  return (
    <Dialog
      title={title}
      text={text}
      task={form.task}
      confirm={{ label: saveLabel, onPress: () => form.submit() }}
      onClose={form.dirty ? () => setAsking(true) : onClose}
    >
      {children}
    </Dialog>
  );
}
