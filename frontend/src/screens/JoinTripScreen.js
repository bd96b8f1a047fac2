import { looksLikeInviteLink, parseInviteLink } from '@convoy/client/trips/invite-link';
import { inviteCode } from '@convoy/core/schemas/trip';
import { INVITE_CODE_LENGTH, normaliseInviteCode } from '@convoy/core/trip/invite-code';
import { useState } from 'react';

import Field from '../components/base/Field';
import OfflineNotice from '../components/layout/OfflineNotice';
import Page from '../components/layout/Page';
import JoinForm from '../components/trip/JoinForm';
import OpenInApp from '../components/trip/OpenInApp';
import { openInvite } from '../services/invite';

const DAMAGED_LINK = 'This invite link is damaged. Type its code, or ask the leader for a new link.';

export default function JoinTripScreen({ route }) {
  const [typed, setTyped] = useState(route.params?.code ?? '');
  const [submitted, setSubmitted] = useState(false);
  const code = inviteCode.safeParse(typed);
  const finished = submitted || normaliseInviteCode(typed).length >= INVITE_CODE_LENGTH;

  const isLinkDamaged = typed ? looksLikeInviteLink(typed) : route.params?.damaged;
  const codeError = finished ? code.error?.issues[0].message : undefined;

  function change(text) {
    setSubmitted(false);
    if (parseInviteLink(text)) openInvite(text);
    else setTyped(text);
  }

  return (
    <Page back title="Join a trip">
      <OfflineNotice text="Joining a trip needs one." />
      <Field
        label="Invite code"
        icon="ticket"
        hint="Six letters and digits from the leader. A pasted link works too."
        error={isLinkDamaged ? DAMAGED_LINK : codeError}
        autoFocus={!route.params?.code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typed}
        onChange={change}
        onSubmitEditing={() => setSubmitted(true)}
      />
      {code.success && <OpenInApp code={code.data} />}
      {code.success && <JoinForm key={code.data} code={code.data} />}
    </Page>
  );
}
