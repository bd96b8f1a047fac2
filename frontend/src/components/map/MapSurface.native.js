import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView from 'react-native-maps';

import { useMapColors } from '../../theme/map-colors';
import { usePalette } from '../../theme/ThemeContext';
import { fromNativeCamera, toNativeCamera } from './native-camera';

const UNCOVERED = { left: 0, bottom: 0 };

const paint = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });
const hide = (featureType) => ({ featureType, stylers: [{ visibility: 'off' }] });

const googleStyle = (colors) => [
  paint('all', 'geometry', colors.ground),
  paint('all', 'labels.text.fill', colors.name),
  paint('all', 'labels.text.stroke', colors.ground),
  paint('road', 'geometry', colors.road),
  paint('water', 'geometry', colors.water),
  hide('poi'),
  hide('transit'),
];

/**
 * The phone's own base map, used for drawing only. `ref.show(view)` moves the camera at once.
 * `onGrab` says that the user has begun to move it, and `onUserView` where to.
 * `covered` keeps the map maker's logo and legal link clear of a sheet.
 */
export default function MapSurface({
  ref,
  size,
  covered = UNCOVERED,
  initialView,
  onGrab,
  onUserView,
  onLongPress,
  children,
}) {
  const colors = useMapColors();
  const { isNight } = usePalette();
  const map = useRef(null);
  const state = useRef({ ready: false, grabbed: false, view: initialView });
  const [initialCamera] = useState(() => toNativeCamera(initialView, size, covered));

  function show(view) {
    Object.assign(state.current, { view, grabbed: false });
    if (state.current.ready) map.current?.setCamera(toNativeCamera(view, size, covered));
  }
  useImperativeHandle(ref, () => ({ show }));

  function ready() {
    state.current.ready = true;
    show(state.current.view);
  }

  // Apple's map does not say whether a finger moved it, so the touch itself is watched.
  function grab() {
    state.current.grabbed = true;
    onGrab?.();
  }

  async function settled() {
    if (!state.current.grabbed || !onUserView) return;
    onUserView(fromNativeCamera(await map.current.getCamera(), size, covered));
  }

  return (
    <View style={StyleSheet.absoluteFill} onTouchMove={grab}>
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialCamera={initialCamera}
        mapPadding={{ top: 0, right: 0, ...covered }}
        customMapStyle={googleStyle(colors)}
        userInterfaceStyle={isNight ? 'dark' : 'light'}
        pitchEnabled={false}
        rotateEnabled={false}
        showsCompass={false}
        showsBuildings={false}
        showsPointsOfInterests={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={ready}
        onPanDrag={grab}
        onDoublePress={grab}
        onRegionChangeComplete={settled}
        onLongPress={({ nativeEvent: { coordinate } }) =>
          onLongPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
        }
      >
        {children}
      </MapView>
    </View>
  );
}
