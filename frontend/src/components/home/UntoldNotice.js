import { useStore } from 'zustand';

import { convoy } from '../../services/convoy';
import Notice from '../base/Notice';

const TEXTS = {
  end: (name) => `The others have not been told that you ended ${name}, so they are still sharing.`,
  leave: (name) => `The others have not been told that you left ${name}.`,
};

// A failure needs no message, since the notice then stays.
const tryNow = () => convoy.live.sendOutbox().catch(() => {});

/** Each End or Leave that has not reached the server, or only those of `tripId`. */
export default function UntoldNotice({ tripId }) {
  const untold = useStore(convoy.live.store, (live) => live.untold);
  return untold
    .filter((call) => !tripId || call.tripId === tripId)
    .map((call) => (
      <Notice
        key={call.tripId}
        status="warning"
        icon="tower-broadcast"
        text={`${TEXTS[call.action](call.tripName)} Convoy keeps trying.`}
        action={{ label: 'Try now', onPress: tryNow }}
      />
    ));
}
