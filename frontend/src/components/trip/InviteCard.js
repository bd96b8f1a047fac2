import { inviteLink, inviteMessage } from '@convoy/client/trips/invite-link';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import useShare from '../../hooks/useShare';
import { convoy } from '../../services/convoy';
import { space } from '../../theme/tokens';
import Button from '../base/Button';
import Card from '../base/Card';
import Notice from '../base/Notice';
import Row, { GROW } from '../base/Row';
import TaskError from '../base/TaskError';
import AppText from '../base/AppText';
import QrCode from './QrCode';

export default function InviteCard({ trip }) {
  const code = trip.inviteCode;
  const serverUrl = useStore(convoy.settings.store, (settings) => settings.serverUrl);
  const { copy, share, copied, task } = useShare();
  return (
    <Card>
      <QrCode text={inviteLink(serverUrl, code)} label="QR code of the invite link" />
      <AppText variant="label" tone="inkSoft" centered>
        Invite code
      </AppText>
      <AppText testID="invite-code" variant="figure" centered selectable style={styles.code}>
        {code}
      </AppText>
      <AppText variant="meta" tone="inkSoft" centered>
        Type it in Convoy, or scan with a camera.
      </AppText>
      <Row>
        <Button kind="outline" icon="copy" label="Copy" style={GROW} onPress={() => copy(code)} />
        <Button
          kind="accent"
          icon="share-nodes"
          label="Share"
          style={GROW}
          onPress={() => share(inviteMessage(serverUrl, trip))}
        />
      </Row>
      {copied && <Notice status="success" text={copied === code ? 'Code copied.' : 'Invite link copied.'} />}
      <TaskError task={task} />
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: space.sm } });
