import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import Button from '../base/Button';
import Notice from '../base/Notice';
import FuelRow from './FuelRow';
import OrderRow from './OrderRow';
import SlidingRows from './SlidingRows';

/** The open sheet's `tab`: 'convoy' or 'fuel'. */
export default function TripList({ trip, tab, onFuelAhead, onRefuel, ...rows }) {
  if (tab === 'fuel') {
    return (
      <View>
        <SlidingRows Row={FuelRow} {...rows} />
        <View style={styles.buttons}>
          {trip.route && <Button kind="quiet" icon="gas-pump" label="Fuel ahead" onPress={onFuelAhead} />}
          <Button kind="quiet" icon="plus" label="Log a refuel" onPress={onRefuel} />
        </View>
      </View>
    );
  }
  return (
    <View>
      <SlidingRows Row={OrderRow} {...rows} />
      {trip.routeProblem && <Notice text={trip.routeProblem.message} style={styles.notice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  notice: { marginHorizontal: space.lg, marginTop: space.xs },
});
