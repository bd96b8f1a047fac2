import { decodePolyline } from '@convoy/core/geo/polyline';
import { prepareLine, sliceLine } from '@convoy/core/route/line';
import { useMemo } from 'react';

/** A preview's prepared `line`, and the `points` of it that are still to be driven. */
export default function usePreviewLine(preview) {
  return useMemo(() => {
    if (!preview?.line) return { points: [] };
    const line = prepareLine(decodePolyline(preview.line));
    return { line, points: sliceLine(line, preview.fromM, line.lengthM) };
  }, [preview]);
}
