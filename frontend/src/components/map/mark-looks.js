import { TINTS } from '../base/tints';

/** Palette names for a mark's ground and text on the map, where a pale red would be lost, by its `status`. */
export const MARK_LOOKS = { ...TINTS, danger: { ground: 'dangerSolid', tone: 'onSolid' } };
