import { useContext, useEffect, useId } from 'react';
import { MapContext } from './maplibre-context';
import { levelCeiling } from './maplibre-style';
import { shortestTurnDeg } from './viewport';

function lineString(points) {
  // Longitudes run on past 180°, or the line would cross the whole world to reach -179°.
  let lon = points[0]?.lon;
  const coordinates = points.map((point) => [(lon += shortestTurnDeg(point.lon - lon)), point.lat]);
  return { type: 'LineString', coordinates };
}

/** A line on the map. Higher levels, from 0 to 3, are drawn on top. */
export default function MapLine({ points, color, width, level }) {
  const map = useContext(MapContext);
  const id = useId();

  useEffect(() => {
    map.addSource(id, { type: 'geojson', data: lineString([]) });
    map.addLayer(
      { id, source: id, type: 'line', layout: { 'line-cap': 'round', 'line-join': 'round' } },
      levelCeiling(level),
    );
    return () => {
      // React cleans up a parent first, and a removed map has no style.
      if (map.style) map.removeLayer(id).removeSource(id);
    };
  }, [map, id, level]);

  useEffect(() => {
    map.setPaintProperty(id, 'line-color', color).setPaintProperty(id, 'line-width', width);
  }, [map, id, level, color, width]);

  useEffect(() => {
    map.getSource(id).setData(lineString(points));
  }, [map, id, level, points]);

  return null;
}
