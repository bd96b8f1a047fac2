import { ScrollView } from 'react-native';

import useUnits from '../../hooks/useUnits';
import { themedStyles } from '../../theme/ThemeContext';
import { space } from '../../theme/tokens';
import EmptyState from '../base/EmptyState';
import ListRow from '../base/ListRow';
import LoadingState from '../base/LoadingState';
import { placeIcon } from './place-icons';
import { placeText } from './route-words';

/** Covers the map with the `places` found, or with a wait while there are none to show. */
export default function PlaceResults({ places, isDriving, mapName, onPick }) {
  const styles = useStyles();
  const units = useUnits();
  const detailOf = (place) =>
    [place.detail, place.offMap ? 'No road on this map' : placeText(place, units, isDriving)]
      .filter(Boolean)
      .join('\n');
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.results}
      contentContainerStyle={styles.rows}
    >
      {!places && <LoadingState text="Still searching. The connection is slow…" />}
      {places?.map((place, index) => (
        <ListRow
          key={index}
          icon={placeIcon(place.kind)}
          label={place.label}
          detail={detailOf(place)}
          onPress={() => onPick(place)}
        />
      ))}
      {places?.length === 0 && (
        <EmptyState
          icon="magnifying-glass"
          title="Nothing found"
          text={`Search covers only ${mapName}. Try another spelling, or clear the search and long-press the map.`}
        />
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  results: { position: 'absolute', inset: 0, paddingHorizontal: space.lg, backgroundColor: palette.card },
  rows: { gap: space.sm, paddingVertical: space.md },
}));
