import { createContext } from 'react';

/** The MapLibre map that lines and anchors attach to. */
export const MapContext = createContext(null);
