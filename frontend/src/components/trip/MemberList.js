import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import Avatars from '../base/Avatars';
import ListCard from '../base/ListCard';
import Pill from '../base/Pill';
import Row, { GROW } from '../base/Row';
import AppText from '../base/AppText';

export default function MemberList({ members }) {
  return (
    <ListCard>
      {members.map(({ userId, displayName, vehicleName, role }) => (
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
          {role === 'leader' && <Pill status="warning" label="Leader" />}
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ member: { paddingVertical: space.sm } });
