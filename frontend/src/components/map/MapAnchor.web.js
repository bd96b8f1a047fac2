import { Marker } from 'maplibre-gl';
import { useContext, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { MapContext } from './maplibre-context';

function createMarker() {
  const element = document.createElement('div');
  return new Marker({ element, anchor: 'top-left', subpixelPositioning: true }).setLngLat([0, 0]);
}

/** Pins its children to `point`. `box` is the area they fill, in pixels from that point. */
export default function MapAnchor({ point, box, level, children }) {
  const map = useContext(MapContext);
  const [marker] = useState(createMarker);

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useLayoutEffect(() => {
    Object.assign(marker.getElement().style, { zIndex: level, pointerEvents: 'none' });
  }, [marker, level]);

  useLayoutEffect(() => {
    marker.setLngLat([point.lon, point.lat]).setOffset([box.x, box.y]);
  }, [marker, point.lat, point.lon, box.x, box.y]);

  return createPortal(
    <View style={{ width: box.width, height: box.height }}>{children}</View>,
    marker.getElement(),
  );
}
