const READY = { ground: 'accent', tone: 'onAccent', ring: 'onAccent', icon: 'microphone' };
const HELD = { ground: 'dangerSolid', tone: 'onSolid', ring: 'onSolid', icon: 'microphone-lines' };
const HEARING = { ground: 'successSolid', tone: 'onSolid', ring: 'onSolid', icon: 'volume-high' };
const UNABLE = { ground: 'mutedSolid', tone: 'onSolid', ring: 'onSolid', icon: 'microphone-slash' };

/** The talk button's colours, icon, `caption` and screen-reader `label` in each state of the voice channel. */
export function talkLook({ status, microphone, speakerName, secondsLeft }) {
  if (status === 'talking')
    return { ...HELD, caption: `${secondsLeft} s left`, label: 'Talking. Release to stop' };
  if (status === 'requesting') return { ...HELD, caption: 'Talk now', label: 'Talking. Release to stop' };
  if (status === 'listening') return { ...HEARING, caption: speakerName, label: `${speakerName} is talking` };
  if (status === 'offline')
    return { ...UNABLE, caption: 'No connection', label: 'Talk: No connection', disabled: true };
  if (microphone === 'denied') {
    return { ...UNABLE, caption: 'Mic is off', label: 'Talk: the microphone is not allowed', disabled: true };
  }
  return { ...READY, caption: 'Talk', label: 'Hold to talk' };
}
