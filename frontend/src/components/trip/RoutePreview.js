import { totalOf } from '@convoy/core/planning/preview';
import { AVOIDABLE } from '@convoy/core/schemas/route';
import { StyleSheet, View } from 'react-native';

import usePreviewLine from '../../hooks/usePreviewLine';
import useUnits from '../../hooks/useUnits';
import { space } from '../../theme/tokens';
import AppText from '../base/AppText';
import Pill from '../base/Pill';
import Row from '../base/Row';
import TaskError from '../base/TaskError';
import MapCard from './MapCard';
import { lengthText, ROAD_KINDS } from './route-words';
import StopMarks from './StopMarks';

const NO_START = 'The route starts where the leader sets off.';

/** The map of `stops` with their line, its length, and the kinds of road on it. `preview` is useRoutePreview's. */
export default function RoutePreview({ stops, avoid = [], preview, height }) {
  const units = useUnits();
  const { points } = usePreviewLine(preview.data);
  const { legs = [], unrouted = [], problem } = preview.data ?? {};
  const kinds = AVOIDABLE.filter((kind) => legs.some(({ has }) => has.includes(kind)));
  const isWithoutStart = preview.data && legs.length + unrouted.length === 0 && !problem;
  return (
    <View testID="route-preview" style={styles.preview}>
      <MapCard line={points} fit={points.length > 0 ? points : stops} height={height}>
        <StopMarks stops={stops} />
      </MapCard>
      <Row style={styles.facts}>
        {legs.length > 0 && <AppText variant="strong">{lengthText(totalOf(legs), units)}</AppText>}
        {kinds.map((kind) => {
          const { icon, label } = ROAD_KINDS[kind];
          const isUnwanted = avoid.includes(kind);
          return (
            <Pill
              key={kind}
              icon={icon}
              status={isUnwanted ? 'warning' : 'neutral'}
              label={isUnwanted ? `${label}: no other way` : label}
            />
          );
        })}
        {(preview.pending || isWithoutStart) && (
          <AppText variant="meta" tone="inkSoft">
            {preview.pending ? 'Working out the route…' : NO_START}
          </AppText>
        )}
      </Row>
      <TaskError task={preview} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.sm },
  facts: { minHeight: space.xxl, flexWrap: 'wrap', gap: space.sm },
});
