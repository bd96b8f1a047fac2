import { memo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import useCarMark from '../../hooks/live/useCarMark';
import { useCarName, useNoFix } from '../../hooks/live/useMember';
import useShown from '../../hooks/live/useShown';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import CarMarker from '../map/CarMarker';
import { isSilent, markDetail } from './car-words';

/** One member's marker and label. It reads only what they show of that member's row. */
function TripCar({ scene, userId, found }) {
  const units = useUnits();
  const name = useCarName(userId);
  const noFix = useNoFix(userId);
  const mark = useCarMark(userId);
  const { place, detail, faded, isMe } = useShown(
    convoy.live.cars,
    useShallow(({ rows: { [userId]: row } }) =>
      row
        ? {
            place: row.place,
            detail: markDetail({ ...row, noFix }, units),
            faded: isSilent(row),
            isMe: row.isMe,
          }
        : {},
    ),
  );
  return <CarMarker {...{ scene, userId, name, place, detail, mark, isMe, faded, found }} />;
}

export default memo(TripCar);
