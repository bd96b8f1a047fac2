import { legsOf, withoutPoints } from '@convoy/core/planning/edits';
import { View } from 'react-native';

import AppText from '../base/AppText';
import Labelled from '../base/Labelled';
import ListCard from '../base/ListCard';
import RoundButton from '../base/RoundButton';
import Row, { GROW } from '../base/Row';

/** A leg with more, as from a GPX track, has one row for them all. */
const MOST_ROWS_A_LEG = 8;

function rowsOf({ stop, vias }) {
  if (vias.length > MOST_ROWS_A_LEG) return [{ stop, label: `${vias.length} via points`, points: vias }];
  return vias.map((via) => ({ stop, label: via.label, points: [via] }));
}

export default function ViaList({ stops, onChange }) {
  const rows = legsOf(stops).flatMap(rowsOf);
  if (rows.length === 0) return null;
  return (
    <Labelled label="Via points" hint="They only shape the route. Nobody stops there.">
      <ListCard>
        {rows.map(({ stop, label, points }) => (
          <Row key={points[0].key}>
            <View style={GROW}>
              <AppText variant="strong">{label}</AppText>
              <AppText variant="meta" tone="inkSoft" numberOfLines={1}>
                On the way to {stop.label}
              </AppText>
            </View>
            <RoundButton
              icon="trash"
              label={`Delete ${label}`}
              onPress={() => onChange(withoutPoints(stops, points))}
            />
          </Row>
        ))}
      </ListCard>
    </Labelled>
  );
}
