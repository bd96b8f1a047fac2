import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import Button from '../base/Button';
import Notice from '../base/Notice';
import FuelRow from './FuelRow';
import OrderRow from './OrderRow';
import SlidingRows from './SlidingRows';

/** The open sheet's `tab`: 'convoy' or 'fuel'. */
export default function TripList({ trip, tab, onRefuel, ...rows }) {
  if (tab === 'fuel') {
    return (
      <View>
        <SlidingRows Row={FuelRow} {...rows} />
        <Button kind="quiet" icon="gas-pump" label="Log a refuel" onPress={onRefuel} />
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

const styles = StyleSheet.create({ notice: { marginHorizontal: space.lg, marginTop: space.xs } });
