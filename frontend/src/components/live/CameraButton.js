import RoundButton from '../base/RoundButton';

const OFFERS = {
  me: { icon: 'location-arrow', label: 'Follow me' },
  convoy: { icon: 'expand', label: 'Show the convoy' },
};

/** Switches between following me and fitting the convoy, or brings a strayed camera back. `camera` is from useFocus. */
export default function CameraButton({ camera: { focus, home, settle } }) {
  const strayed = focus.kind !== home;
  const next = strayed ? home : home === 'me' ? 'convoy' : 'me';
  const offer = strayed ? { icon: 'location-crosshairs', label: 'Recentre' } : OFFERS[next];
  return <RoundButton kind="floating" {...offer} onPress={() => settle(next)} />;
}
