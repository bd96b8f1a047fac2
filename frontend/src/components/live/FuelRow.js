import { isLowRange } from '@convoy/core/fuel/range';
import { formatRange } from '@convoy/core/units/format';
import { memo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useCarName, useMember } from '../../hooks/live/useMember';
import useShown from '../../hooks/live/useShown';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import Icon from '../base/Icon';
import { FUEL_TYPES } from '../garage/fuel-types';
import CarRow from './CarRow';
import FuelGauge from './FuelGauge';

const LOW = { label: 'Low', status: 'danger', icon: 'triangle-exclamation' };

function FuelRow({ userId, found, onFind }) {
  const units = useUnits();
  const name = useCarName(userId);
  const member = useMember(userId);
  const { fuelPct, rangeKm, isMe, located } = useShown(
    convoy.live.cars,
    useShallow(({ rows: { [userId]: row } }) => ({
      fuelPct: row?.fuelPct,
      rangeKm: row?.rangeKm,
      isMe: row?.isMe,
      located: row?.lat != null,
    })),
  );
  const low = isLowRange(rangeKm);
  const fuel = FUEL_TYPES[member?.fuelType];
  return (
    <CarRow
      testID="fuel-row"
      lead={
        <>
          <Icon name={fuel?.icon ?? 'gas-pump'} tone={low ? 'onWarningTint' : 'ink'} />
          <FuelGauge pct={fuelPct} low={low} />
        </>
      }
      name={name}
      badge={low ? LOW : undefined}
      detail={[fuel?.label, member?.vehicleName].filter(Boolean).join(' · ')}
      figure={formatRange(rangeKm, units)}
      note={fuelPct == null ? 'Not known yet' : `${Math.round(fuelPct)}%`}
      mine={isMe}
      warned={low}
      found={found}
      onPress={() => located && onFind(userId)}
    />
  );
}

export default memo(FuelRow);
