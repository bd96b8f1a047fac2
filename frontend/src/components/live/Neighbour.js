import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import useCarMark from '../../hooks/live/useCarMark';
import { useCarName, useMyId } from '../../hooks/live/useMember';
import useShown from '../../hooks/live/useShown';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import { space } from '../../theme/tokens';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import { neighbourWords, nobodyWords } from './car-words';
import Figure from './Figure';

const SIDES = {
  ahead: { label: 'Ahead', align: 'flex-start' },
  behind: { label: 'Behind', align: 'flex-end' },
};

/** The gap to the car on one `side` of me: 'ahead' or 'behind'. */
export default function Neighbour({ side }) {
  const units = useUnits();
  const myId = useMyId();
  const car = useShown(
    convoy.live.cars,
    useShallow(({ glance: { [side]: gap }, rows }) =>
      gap && rows[myId]
        ? { userId: gap.userId, ...neighbourWords(gap, rows[gap.userId], rows[myId], units) }
        : null,
    ),
  );
  const carName = useCarName(car?.userId);
  const mark = useCarMark(car?.userId);
  const nobody = useShown(convoy.live.cars, ({ glance }) => nobodyWords(side, glance));
  const { align } = SIDES[side];
  const { label = SIDES[side].label, gap, detail, name } = car ? { ...car, name: carName } : nobody;
  const small = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };
  return (
    <View
      testID={`glance-${side}`}
      accessible
      aria-label={
        car
          ? [`${label}: ${name}`, /\d/.test(gap) && gap, detail, mark?.label].filter(Boolean).join(', ')
          : name
      }
      style={[styles.side, { alignItems: align }]}
    >
      <AppText variant="label" tone="inkSoft" {...small}>
        {label}
      </AppText>
      <Figure text={gap} tone={car ? 'ink' : 'inkSoft'} />
      <View style={styles.who}>
        {detail && <AppText variant="meta" {...small} style={styles.detail}>{`${detail} ·`}</AppText>}
        {mark && <Icon name={mark.icon} size={13} tone={mark.status === 'danger' ? 'danger' : 'ink'} />}
        <AppText variant="meta" tone={car ? 'ink' : 'inkSoft'} {...small} style={styles.name}>
          {name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, paddingTop: space.hair },
  who: { maxWidth: '97%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  detail: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  name: { flexShrink: 1 },
});
