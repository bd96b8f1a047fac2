import { useState } from 'react';

import ConfirmDialog from '../base/ConfirmDialog';
import MenuSheet from '../base/MenuSheet';
import AppText from '../base/AppText';

function standingOf({ state, paused }) {
  if (state === 'left') return 'Has left';
  return paused && 'Paused';
}

/** Picks one of `members`, then asks the question that `ask(member)` gives as ConfirmDialog props. */
export default function MemberChooser({ title, members, ask, onClose }) {
  const [chosen, setChosen] = useState(null);
  if (chosen) return <ConfirmDialog {...ask(chosen)} onClose={onClose} />;
  const items = members.map((member) => ({
    key: member.userId,
    icon: member.paused ? 'circle-pause' : 'car',
    label: member.displayName,
    detail: [standingOf(member), member.vehicleName].filter(Boolean).join(' · '),
    onPress: () => setChosen(member),
  }));
  return (
    <MenuSheet title={title} items={items} onClose={onClose}>
      {members.length === 0 && <AppText tone="inkSoft">Nobody else is on the road yet.</AppText>}
    </MenuSheet>
  );
}
