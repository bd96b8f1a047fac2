const READY = { ground: 'accent', tone: 'onAccent', ring: 'onAccent', icon: 'microphone' };
const HELD = { ground: 'dangerSolid', tone: 'onSolid', ring: 'onSolid', icon: 'microphone-lines' };
const WAITING = { ...HELD, ground: 'mutedSolid' };
const HEARING = { ground: 'successSolid', tone: 'onSolid', ring: 'onSolid', icon: 'volume-high' };
const UNABLE = {
  ground: 'mutedSolid',
  tone: 'onSolid',
  ring: 'onSolid',
  icon: 'microphone-slash',
  disabled: true,
  wordy: true,
};

/** The talk button's colours, icon and words in each state of the voice channel. `aside` shows next to it. */
export function talkLook({
  status,
  microphone,
  notice,
  isWeak,
  isReleased,
  isUnanswered,
  speakerName,
  secondsLeft,
}) {
  const weak = isWeak ? 'Weak signal\n' : '';
  if (isReleased) return { ...WAITING, icon: 'arrow-up', caption: 'Sending', label: 'Sending what you said' };
  if (status === 'talking')
    return {
      ...HELD,
      caption: 'Talking',
      label: 'Talking. Release to stop',
      aside: `${weak}${secondsLeft} s left`,
    };
  if (status === 'requesting')
    return {
      ...WAITING,
      caption: 'Calling',
      label: 'Calling. Release to stop',
      aside: weak && `${weak}Keep holding`,
    };
  if (status === 'listening')
    return { ...HEARING, caption: speakerName, label: `${speakerName} is talking`, aside: notice };
  if (status === 'offline') return { ...UNABLE, caption: 'No connection', label: 'Talk: No connection' };
  if (microphone === 'denied')
    return {
      ...UNABLE,
      caption: 'Mic is off',
      label: 'Talk: the microphone is not allowed',
      link: 'Settings',
    };
  // The link may be back before anything shows it, so the button still takes a press.
  if (isUnanswered)
    return {
      ...UNABLE,
      disabled: false,
      caption: 'No connection',
      label: 'No connection. Hold to try again',
      aside: notice,
    };
  return { ...READY, caption: 'Talk', label: 'Hold to talk', aside: notice };
}
