import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import usePlaceSearch from '../../hooks/usePlaceSearch';
import useWhereAmI from '../../hooks/useWhereAmI';
import { convoy } from '../../services/convoy';
import { themedStyles } from '../../theme/ThemeContext';
import { radius, space } from '../../theme/tokens';
import EmptyState from '../base/EmptyState';
import Button from '../base/Button';
import Field from '../base/Field';
import ListRow from '../base/ListRow';
import TaskError from '../base/TaskError';
import AppText from '../base/AppText';
import PlainMap from '../map/PlainMap';
import { placeIcon } from './place-icons';

const UNNAMED = 'Dropped pin';

/** Search as you type, over a map where a long-press drops a pin. */
export default function PlaceFinder({ onPick }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const here = useWhereAmI();
  const [text, setText] = useState('');
  const [pin, setPin] = useState(null);
  const found = usePlaceSearch(text, here);
  const pins = useMemo(() => (pin ? [{ id: 'pin', ...pin }] : []), [pin]);

  async function drop(point) {
    const dropped = { label: UNNAMED, lat: point.lat, lon: point.lon };
    setPin(dropped);
    // A pin is a good stop even when nothing can name it.
    const place = await convoy.places.reverse(point).catch(() => null);
    if (place) setPin((current) => (current === dropped ? { ...dropped, label: place.label } : current));
  }

  return (
    <View style={[styles.finder, { paddingBottom: insets.bottom + space.lg }]}>
      <Field
        label="Search"
        icon="magnifying-glass"
        placeholder="Town, street, address or fuel"
        inputMode="search"
        autoCorrect={false}
        value={text}
        onChange={setText}
      />
      <TaskError task={found} />
      <View style={styles.stage}>
        <PlainMap style={styles.fill} center={here} pins={pins} onLongPress={drop} />
        {found.data && (
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.results}>
            {found.data.map(({ label, detail, kind, lat, lon }, index) => (
              <ListRow
                key={index}
                icon={placeIcon(kind)}
                label={label}
                detail={detail}
                onPress={() => onPick({ label, lat, lon })}
              />
            ))}
            {found.data.length === 0 && (
              <EmptyState
                icon="magnifying-glass"
                title="Nothing found"
                text="Try another spelling, or clear the search and long-press the map."
              />
            )}
          </ScrollView>
        )}
      </View>
      {!found.data &&
        (pin ? (
          <Button icon="location-dot" label={`Use ${pin.label}`} onPress={() => onPick(pin)} />
        ) : (
          <AppText variant="meta" tone="inkSoft" centered>
            Or long-press the map to drop a pin.
          </AppText>
        ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  finder: { flex: 1, gap: space.md, padding: space.lg },
  fill: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden', borderRadius: radius.lg, borderWidth: 1, borderColor: palette.line },
  results: { position: 'absolute', inset: 0, paddingHorizontal: space.lg, backgroundColor: palette.card },
}));
