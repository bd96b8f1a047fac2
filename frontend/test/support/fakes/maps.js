import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { isIos, phone } from '../phone';

function checkCoordinate({ latitude, longitude }) {
  // The native views crash on these.
  if (!(Math.abs(latitude) <= 90 && Number.isFinite(longitude)))
    throw new Error(`Invalid coordinate ${latitude}, ${longitude}`);
}

export default function MapView({ ref, ...props }) {
  const onMapReady = useRef(props.onMapReady);
  useEffect(() => void onMapReady.current?.(), []);
  useImperativeHandle(ref, () => ({
    getCamera: async () => phone.cameras.at(-1) ?? props.initialCamera,
    setCamera(camera) {
      checkCoordinate(camera.center);
      phone.cameras.push(camera);
    },
  }));
  return <View {...props} testID="native-map" />;
}

const countUpdate = () => void (phone.markerUpdates += 1);

// After MapMarker.java, where a tracked marker's picture is retaken once for every change to it.
export function Marker({ ref, tracksViewChanges = true, ...props }) {
  const { coordinate, anchor, centerOffset, zIndex } = props;
  const placement = JSON.stringify([coordinate, anchor, centerOffset, zIndex]);
  useImperativeHandle(ref, () => ({ redraw: countUpdate }));
  useEffect(() => {
    countUpdate();
    if (tracksViewChanges && !isIos) countUpdate();
  }, [placement, tracksViewChanges]);
  checkCoordinate(props.coordinate);
  return <View {...props} testID="native-marker" />;
}

export function Polyline(props) {
  props.coordinates.forEach(checkCoordinate);
  return <View {...props} testID="native-line" />;
}
