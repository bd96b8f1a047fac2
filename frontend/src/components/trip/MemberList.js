import { hasDriven } from '@convoy/core/trip/summary';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import Avatars from '../base/Avatars';
import ListCard from '../base/ListCard';
import Pill from '../base/Pill';
import Row, { GROW } from '../base/Row';
import AppText from '../base/AppText';

function pillOf(member, isSummary) {
  if (member.state === 'left') return { label: member.removed ? 'Removed' : 'Left' };
  if (member.role === 'leader') return { status: 'warning', label: 'Leader' };
  return isSummary && !hasDriven(member) ? { label: 'Did not start' } : null;
}

export default function MemberList({ members, isSummary }) {
  const rows = members.map((member) => ({ ...member, pill: pillOf(member, isSummary) }));
  return (
    <ListCard>
      {rows.map(({ userId, displayName, vehicleName, pill }) => (
        <Row key={userId} style={styles.member}>
          <Avatars names={[displayName]} ground="header" />
          <View style={GROW}>
            <AppText variant="strong">{displayName}</AppText>
            {Boolean(vehicleName) && (
              <AppText variant="meta" tone="inkSoft">
                {vehicleName}
              </AppText>
            )}
          </View>
          {pill && <Pill {...pill} />}
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ member: { paddingVertical: space.sm } });
