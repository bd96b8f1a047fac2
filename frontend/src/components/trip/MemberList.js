import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/tokens';
import Faces from '../base/Faces';
import ListCard from '../base/ListCard';
import Pill from '../base/Pill';
import Row, { GROW } from '../base/Row';
import Txt from '../base/Txt';

export default function MemberList({ members }) {
  return (
    <ListCard>
      {members.map(({ userId, displayName, vehicleName, role }) => (
        <Row key={userId} style={styles.member}>
          <Faces names={[displayName]} ground="header" />
          <View style={GROW}>
            <Txt variant="strong">{displayName}</Txt>
            {Boolean(vehicleName) && (
              <Txt variant="meta" tone="inkSoft">
                {vehicleName}
              </Txt>
            )}
          </View>
          {role === 'leader' && <Pill status="warning" label="Leader" />}
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ member: { paddingVertical: space.sm } });
