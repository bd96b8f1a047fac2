import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { phone } from '../phone';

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

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ redraw() {} }));
  checkCoordinate(props.coordinate);
  return <View {...props} testID="native-marker" />;
}

export function Polyline(props) {
  props.coordinates.forEach(checkCoordinate);
  return <View {...props} testID="native-line" />;
}
