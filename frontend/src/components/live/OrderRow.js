import { memo } from 'react';

import useArrivalClock from '../../hooks/live/useArrivalClock';
import useCarMark from '../../hooks/live/useCarMark';
import { useCarName, useCarRow, useNoFix } from '../../hooks/live/useMember';
import useShown from '../../hooks/live/useShown';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import AppText from '../base/AppText';
import { silenceBadge } from './car-marks';
import { rowWords } from './car-words';
import CarRow from './CarRow';

const LEADER = { label: 'Leader', status: 'success' };

function OrderRow({ userId, found, onFind, onGuide }) {
  const units = useUnits();
  const row = useCarRow(userId);
  const name = useCarName(userId);
  const noFix = useNoFix(userId);
  const mark = useCarMark(userId);
  const leads = useShown(convoy.live.store, ({ trip }) => trip?.leaderId === userId);
  const eta = useArrivalClock(convoy.live.cars, ({ rows }) =>
    rows[userId]?.status === 'offRoute' ? rows[userId].etaS : null,
  );
  if (!row) return null;
  const { place, detail, gap, gapTime } = rowWords({ ...row, noFix }, units, Boolean(mark) || found);
  return (
    <CarRow
      testID="order-row"
      lead={
        <AppText variant="rank" allowFontScaling={false}>
          {place}
        </AppText>
      }
      spokenLead={place}
      name={name}
      badge={mark ?? silenceBadge(row) ?? (leads ? LEADER : undefined)}
      detail={detail}
      figure={gap}
      note={eta ? `At stop ${eta}` : gapTime}
      mine={row.isMe}
      found={found}
      onGuide={found && !row.isMe && row.lat !== null ? () => onGuide(userId) : undefined}
      onPress={() => row.lat != null && onFind(userId)}
    />
  );
}

export default memo(OrderRow);
