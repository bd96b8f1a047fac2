import 'maplibre-gl/dist/maplibre-gl.css';

import { GPUInitializationError, Map as MapLibre, setWorkerUrl } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { convoy } from '../../services/convoy';
import { useMapColors } from '../../theme/map-colors';
import { fonts } from '../../theme/tokens';
import { watchLongPress } from './long-press';
import { MapContext } from './maplibre-context';
import { baseLayers, mapStyle } from './maplibre-style';

setWorkerUrl('/vendor/maplibre-gl-worker.mjs');

const FILL = { position: 'absolute', inset: 0, zIndex: 0 };
const FLAT_AND_UNTURNED = { dragRotate: false, touchPitch: false, maxPitch: 0, maxZoom: 18 };
const NO_WEBGL = 'This browser cannot draw the map, which needs WebGL.';
const EXCUSE = { alignContent: 'center', textAlign: 'center', padding: '0 2em', fontFamily: fonts.medium };

const toCamera = ({ lat, lon, zoom, bearingDeg }) => ({ center: [lon, lat], zoom, bearing: bearingDeg });
const toPoint = (lngLat) => ({ lat: lngLat.lat, lon: lngLat.wrap().lng });

/**
 * The base map, drawn from our own server's tiles. `ref.show(view)` moves the camera at once.
 * `onGrab` says that the user has begun to move it, and `onUserView` where to.
 */
export default function MapSurface({ ref, initialView, onGrab, onUserView, onLongPress, children }) {
  const colors = useMapColors();
  const serverUrl = useStore(convoy.settings.store, (settings) => settings.serverUrl);
  const container = useRef(null);
  const camera = useRef(null);
  const [styledMap, setStyledMap] = useState(null);

  const createMap = useEffectEvent(() => {
    try {
      return new MapLibre({
        container: container.current,
        style: mapStyle({ serverUrl, colors, font: fonts.semibold }),
        attributionControl: false,
        fadeDuration: 0,
        ...FLAT_AND_UNTURNED,
        ...toCamera(initialView),
      });
    } catch (error) {
      if (!(error instanceof GPUInitializationError)) throw error;
      container.current.textContent = NO_WEBGL;
      Object.assign(container.current.style, EXCUSE);
      return null;
    }
  });
  const moved = useEffectEvent((map) => {
    onGrab?.();
    onUserView?.({ ...toPoint(map.getCenter()), zoom: map.getZoom(), bearingDeg: map.getBearing() });
  });
  const held = useEffectEvent((point) => onLongPress?.(point));

  useEffect(() => {
    const map = createMap();
    if (!map) return undefined;
    // Moving the camera cancels a gesture, so it holds still from the first touch, before the drag has begun.
    let touched = false;
    camera.current = (view) => touched || map.scrollZoom.isActive() || map.jumpTo(toCamera(view));
    const [onTouch, onLift] = [() => (touched = true), () => (touched = false)];
    const canvas = map.getCanvasContainer();
    canvas.addEventListener('pointerdown', onTouch);
    ['pointerup', 'pointercancel'].forEach((type) => window.addEventListener(type, onLift));

    map.touchZoomRotate.disableRotation();
    map.on('style.load', () => setStyledMap(map));
    map.on('move', (event) => event.originalEvent && moved(map));
    // With no signal the tiles fail one by one. The screen says so once, and the route is still drawn.
    map.on('error', (event) => event.sourceId || console.error(event.error));
    const stopWatching = watchLongPress(canvas, (pixel) => held(toPoint(map.unproject(pixel))));
    return () => {
      ['pointerup', 'pointercancel'].forEach((type) => window.removeEventListener(type, onLift));
      stopWatching();
      camera.current = null;
      map.remove();
    };
  }, []);

  useEffect(() => {
    for (const { id, paint } of baseLayers(colors, fonts.semibold)) {
      Object.entries(paint).forEach(([name, value]) => styledMap?.setPaintProperty(id, name, value));
    }
  }, [styledMap, colors]);

  useImperativeHandle(ref, () => ({ show: (view) => camera.current?.(view) }), []);

  return (
    <>
      <div ref={container} style={{ ...FILL, backgroundColor: colors.ground, color: colors.name }} />
      {styledMap && <MapContext value={styledMap}>{children}</MapContext>}
    </>
  );
}
