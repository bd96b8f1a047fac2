import { space, TOUCH_TARGET } from '../../theme/tokens';

export const TALK_SIZE = 104;
export const EDGE = space.md;
const PANEL = { narrowest: 304, widest: 400, share: 0.42 };
const OPEN_SHARE = 0.57;
const LEAST_LIST = 56;
/** Below these heights an open sheet takes the room of the stop chips, or of the guidance beside it. */
const SHORT = { upright: 720, sideways: 600 };
export const CREDIT = { width: 150, height: 18 };

/** How the screen is divided, before anything on it has been measured. */
export function arrange({ size, insets, open }) {
  const sideways = size.width > size.height;
  const short = size.height < SHORT[sideways ? 'sideways' : 'upright'];
  const panel = Math.min(PANEL.widest, Math.max(PANEL.narrowest, Math.round(size.width * PANEL.share)));
  return {
    sideways,
    short,
    squeezed: short && open,
    top: insets.top + (insets.top > 0 ? space.xs : EDGE),
    sheetLeft: sideways ? insets.left + space.sm : 0,
    sheetWidth: sideways ? panel : size.width,
    mapLeft: sideways ? insets.left + space.sm + panel : 0,
    mapRight: size.width - insets.right,
  };
}

/** Whether the stop chips fit over the map with all else that is stacked there, and leave that clear of Talk. */
export function hasRoomForChips({ size, insets, plan, headHeight, othersHeight }) {
  const floor = size.height - insets.bottom - (plan.sideways ? 0 : headHeight);
  const stackHeight = othersHeight + TOUCH_TARGET + 2 * space.sm;
  return !plan.squeezed && plan.top + stackHeight <= floor - CREDIT.height - TALK_SIZE;
}

/** The sheet's two heights. Open, it still leaves room for the talk button under whatever is above it. */
export function sheetHeights({ size, insets, plan, headHeight, listHeight, aboveHeight }) {
  const closed = headHeight + insets.bottom;
  const below = size.height - plan.top;
  const upright = Math.min(
    size.height * OPEN_SHARE,
    below - aboveHeight - TALK_SIZE - CREDIT.height - space.sm,
  );
  const sideways = plan.short ? below : below - aboveHeight - space.sm;
  const most = Math.max(closed + LEAST_LIST, Math.round(plan.sideways ? sideways : upright));
  return { closed, open: Math.min(most, closed + Math.max(LEAST_LIST, listHeight)) };
}

/** The part of the map that no panel covers, and the controls that stand in it. */
export function mapFrame({ size, insets, plan, sheetHeight, stackHeight, hasTalk }) {
  const floor = size.height - (plan.sideways ? insets.bottom : sheetHeight);
  const ceiling = plan.top + stackHeight;
  const standing = (x, side) => ({ x, y: floor - CREDIT.height - side, width: side, height: side });
  return {
    size,
    area: { x: plan.mapLeft, y: ceiling, width: plan.mapRight - plan.mapLeft, height: floor - ceiling },
    buttons: [
      standing(plan.mapLeft + EDGE, TOUCH_TARGET),
      ...(hasTalk ? [standing(plan.mapRight - EDGE - TALK_SIZE, TALK_SIZE)] : []),
    ],
    credit: { x: plan.mapRight - EDGE - CREDIT.width, y: floor - CREDIT.height, ...CREDIT },
    // The phone's own map puts its maker's logo in the corner that this leaves, beside the camera button.
    covered: { left: plan.mapLeft + EDGE + TOUCH_TARGET, bottom: size.height - floor },
  };
}
