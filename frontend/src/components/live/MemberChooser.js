import { useState } from 'react';

import ConfirmDialog from '../base/ConfirmDialog';
import MenuSheet from '../base/MenuSheet';
import AppText from '../base/AppText';

/** Picks one of `members`, then asks the question that `ask(member)` gives as ConfirmDialog props. */
export default function MemberChooser({ title, members, ask, onClose }) {
  const [chosen, setChosen] = useState(null);
  if (chosen) return <ConfirmDialog {...ask(chosen)} onClose={onClose} />;
  const items = members.map((member) => ({
    key: member.userId,
    icon: 'car',
    label: member.displayName,
    detail: member.vehicleName,
    onPress: () => setChosen(member),
  }));
  return (
    <MenuSheet title={title} items={items} onClose={onClose}>
      {members.length === 0 && <AppText tone="inkSoft">Nobody else is on the road yet.</AppText>}
    </MenuSheet>
  );
}
