import { useMember } from '../../hooks/live/useMember';
import useShown from '../../hooks/live/useShown';
import { convoy } from '../../services/convoy';
import Pill from '../base/Pill';

/** Names the voice that is playing, away from the talk button. */
export default function SpeakerPill() {
  const speaker = useMember(useShown(convoy.talk.store, ({ speakerId }) => speakerId));
  if (!speaker) return null;
  return (
    <Pill status="warning" icon="volume-high" label={`${speaker.displayName} is talking`} style={SHRINK} />
  );
}

const SHRINK = { flexShrink: 1 };
