import { MAX_LINK_LENGTH } from '@convoy/core/schemas/places';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useMapInfo from '../../hooks/live/useMapInfo';
import useAnswer from '../../hooks/useAnswer';
import useWhereAmI from '../../hooks/useWhereAmI';
import { convoy } from '../../services/convoy';
import { themedStyles } from '../../theme/ThemeContext';
import { radius, space } from '../../theme/tokens';
import Button from '../base/Button';
import Field from '../base/Field';
import Notice from '../base/Notice';
import TaskError from '../base/TaskError';
import AppText from '../base/AppText';
import MapEdge from '../map/MapEdge';
import PlainMap from '../map/PlainMap';
import PlaceResults from './PlaceResults';
import StopMarks from './StopMarks';

const UNNAMED = 'Dropped pin';
const SHORTEST_QUERY = 2;

/**
 * Search as you type, over a map where a long-press drops a pin. The map may show `stops`, and PlainMap's `line`,
 * `pins` and `fit`. With the car's `route` position, results say whether they lie ahead.
 */
export default function PlaceFinder({ onPick, route: givenRoute, stops = [], pins = [], ...map }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const here = useWhereAmI();
  const info = useMapInfo();
  const [route] = useState(givenRoute);
  const [text, setText] = useState('');
  const [pin, setPin] = useState(null);
  const query = text.trim().length < SHORTEST_QUERY ? '' : text.trim();
  const found = useAnswer(
    useCallback(
      async (signal) => query && convoy.places.search(query, here, { route, signal }),
      [query, here, route],
    ),
  );
  const showsResults = Boolean(query && (found.data || found.slow));
  const mapName = info ? `this server’s map (${info.name})` : 'this server’s map';
  const pick = ({ label, lat, lon }) => onPick({ label, lat, lon });

  async function drop(point) {
    const dropped = { label: UNNAMED, lat: point.lat, lon: point.lon };
    setPin(dropped);
    // A pin is a good stop even when nothing can name it.
    const place = await convoy.places.reverse(point).catch(() => null);
    if (place)
      setPin((current) =>
        current === dropped ? { ...dropped, label: place.label, offMap: place.offMap } : current,
      );
  }

  return (
    <View style={[styles.finder, { paddingBottom: insets.bottom + space.lg }]}>
      <Field
        label="Search"
        icon="magnifying-glass"
        placeholder="Place, address or map link"
        inputMode="search"
        autoCorrect={false}
        maxLength={MAX_LINK_LENGTH}
        value={text}
        onChange={setText}
      />
      <TaskError task={found} />
      <View style={styles.stage}>
        <PlainMap
          style={styles.fill}
          center={here}
          pins={pin ? [...pins, { id: 'pin', ...pin }] : pins}
          onLongPress={drop}
          {...map}
        >
          {info && <MapEdge bounds={info.bounds} />}
          <StopMarks stops={stops} />
        </PlainMap>
        {showsResults && (
          <PlaceResults places={found.data} isDriving={Boolean(route)} mapName={mapName} onPick={pick} />
        )}
      </View>
      {!showsResults && pin?.offMap && (
        <Notice status="warning" text={`No road of ${mapName} is within 1 km.`} />
      )}
      {!showsResults &&
        (pin ? (
          <Button icon="location-dot" label={`Use ${pin.label}`} onPress={() => pick(pin)} />
        ) : (
          <AppText variant="meta" tone="inkSoft" centered>
            Or long-press to drop a pin.
            {info && ` This server’s map covers ${info.name}, inside the grey box.`}
          </AppText>
        ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  finder: { flex: 1, gap: space.md, padding: space.lg },
  fill: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden', borderRadius: radius.lg, borderWidth: 1, borderColor: palette.line },
}));
