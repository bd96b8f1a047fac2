import { sliceLine } from '@convoy/core/route/line';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useMapColors } from '../../theme/map-colors';
import MapLine from './MapLine';

export const WIDTH = { edge: 10, route: 6.5 };
const NEAR_M = 3000;

/** The shared route, paler behind my car. As I drive only the next few kilometres are redrawn, however long it is. */
export default function RouteLine({ scene, line }) {
  const colors = useMapColors();
  const drivenM = useStore(scene.store, (state) => state.drivenM);
  const farFromM = (Math.floor(drivenM / NEAR_M) + 1) * NEAR_M;
  const near = useMemo(() => sliceLine(line, drivenM, farFromM), [line, drivenM, farFromM]);
  const far = useMemo(() => sliceLine(line, farFromM, line.lengthM), [line, farFromM]);
  return (
    <>
      <MapLine points={line.points} color={colors.routeEdge} width={WIDTH.edge} level={0} />
      <MapLine points={line.points} color={colors.driven} width={WIDTH.route} level={1} />
      <MapLine points={far} color={colors.route} width={WIDTH.route} level={2} />
      <MapLine points={near} color={colors.route} width={WIDTH.route} level={2} />
    </>
  );
}
