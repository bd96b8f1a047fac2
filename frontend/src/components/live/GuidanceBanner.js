import { findMember } from '@convoy/core/trip/members';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import useShown from '../../hooks/live/useShown';
import useSize from '../../hooks/live/useSize';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import { themedStyles } from '../../theme/ThemeContext';
import { radius, shadows, space } from '../../theme/tokens';
import RoundButton from '../base/RoundButton';
import AppText from '../base/AppText';
import Figure from './Figure';
import { guidanceWords } from './guidance-words';
import ManeuverIcon from './ManeuverIcon';

/** Any narrower, as beside the open sheet of a small phone on its side, and the distance would be cut. */
const ROOM_FOR_MUTE = 280;

/** Past this many characters, an instruction needs the smaller type to fit its three lines. */
const LONG_TEXT = 60;

/** What a trip shows while it has nowhere to guide to. */
function idleWordsOf({ phase, trip, userId, awaitedRoute }) {
  if (phase !== 'live') return null;
  if (awaitedRoute && !trip.route) return { turn: 'noRoute', title: 'One moment', text: 'Getting the route' };
  if (trip.stops.length > 0) return null;
  if (trip.leaderId === userId) return { turn: 'solo', title: 'You lead', text: 'No destination set' };
  const leader = findMember(trip, trip.leaderId)?.displayName ?? 'the leader';
  return { turn: 'solo', title: 'Follow', text: leader };
}

function useGuidanceWords(instead) {
  const units = useUnits();
  const idle = useShown(convoy.live.store, useShallow(idleWordsOf)) ?? instead;
  const points = useShown(convoy.guide.store, ({ back, direct }) => Boolean(back ?? direct));
  const me = useShown(
    convoy.recorder.store,
    useShallow(({ fix, noFix }) => ({
      hasFix: Boolean(fix),
      noFix,
      headingDeg: points ? fix?.headingDeg : null,
    })),
  );
  return useShown(
    convoy.guide.store,
    useShallow((guide) => ({ ...guidanceWords(guide, { ...me, idle }, units), carName: guide.toCar?.label })),
  );
}

/** The next maneuver, or `instead` when there is nowhere to guide to. */
export default function GuidanceBanner({ instead, menuLabel, onMenu }) {
  const styles = useStyles();
  const muted = useShown(convoy.settings.store, (settings) => settings.muted);
  const { distance, title, text, note, carName, ...icon } = useGuidanceWords(instead);
  const [size, onLayout] = useSize();
  const mutable = !instead && !(size?.width < ROOM_FOR_MUTE);
  return (
    <View testID="guidance" onLayout={onLayout} style={styles.banner}>
      <ManeuverIcon {...icon} />
      <View style={styles.words}>
        <View style={styles.firstLine}>
          {distance ? (
            <Figure text={distance} tone="onHeader" style={styles.headline} />
          ) : (
            <AppText variant="value" tone="onHeader" maxFontSizeMultiplier={1.15} style={styles.headline}>
              {title}
            </AppText>
          )}
          {mutable && (
            <RoundButton
              kind="bare"
              icon={muted ? 'volume-xmark' : 'volume-high'}
              label={muted ? 'Unmute guidance' : 'Mute guidance'}
              onPress={() => convoy.settings.update({ muted: !muted })}
            />
          )}
          <RoundButton kind="bare" icon="ellipsis" label={menuLabel} onPress={onMenu} />
        </View>
        <AppText
          variant={text.length > LONG_TEXT ? 'meta' : 'body'}
          tone="onHeader"
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
          style={styles.text}
        >
          {text}
        </AppText>
        {Boolean(note) && (
          <AppText variant="mark" tone="accent" maxFontSizeMultiplier={1.3}>
            {note}
          </AppText>
        )}
        {Boolean(carName) && (
          <View style={styles.toCar}>
            <AppText
              variant="strong"
              tone="accent"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.headline}
            >
              {`To ${carName}`}
            </AppText>
            <RoundButton
              kind="bare"
              icon="xmark"
              label={`Stop guiding to ${carName}`}
              onPress={() => convoy.live.guideToCar(null)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.md,
    borderRadius: radius.lg,
    backgroundColor: palette.header,
    ...shadows.floating,
  },
  words: { flex: 1 },
  firstLine: { flexDirection: 'row', alignItems: 'center' },
  toCar: { flexDirection: 'row', alignItems: 'center', marginTop: -space.sm, marginBottom: -space.md },
  headline: { flex: 1 },
  text: { marginTop: -space.xs, lineHeight: 20, pointerEvents: 'none' },
}));
