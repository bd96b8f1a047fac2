const READY = { ground: 'accent', tone: 'onAccent', ring: 'onAccent', icon: 'microphone' };
const HELD = { ground: 'dangerSolid', tone: 'onSolid', ring: 'onSolid', icon: 'microphone-lines' };
const HEARING = { ground: 'successSolid', tone: 'onSolid', ring: 'onSolid', icon: 'volume-high' };
const UNABLE = {
  ground: 'mutedSolid',
  tone: 'onSolid',
  ring: 'onSolid',
  icon: 'microphone-slash',
  disabled: true,
};

/** The talk button's colours, icon and words in each state of the voice channel. `aside` shows next to it. */
export function talkLook({ status, microphone, notice, speakerName, secondsLeft, isReplaced }) {
  const held = { ...HELD, caption: 'Talking', label: 'Talking. Release to stop' };
  if (status === 'talking') return { ...held, aside: `${secondsLeft} s left` };
  if (status === 'requesting') return held;
  if (status === 'listening')
    return { ...HEARING, caption: speakerName, label: `${speakerName} is talking`, aside: notice };
  if (isReplaced) return { ...UNABLE, caption: 'On other phone', label: 'Talk: on your other phone' };
  if (status === 'offline') return { ...UNABLE, caption: 'No connection', label: 'Talk: No connection' };
  if (microphone === 'denied')
    return {
      ...UNABLE,
      caption: 'Mic is off',
      label: 'Talk: the microphone is not allowed',
      link: 'Settings',
    };
  return { ...READY, caption: 'Talk', label: 'Hold to talk', aside: notice };
}
