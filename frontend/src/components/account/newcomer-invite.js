import { openedInvite } from '../../services/invite';

/** The code that a newcomer typed, or else that of the link which opened the app. */
export const inviteCodeFor = (typed) => typed?.trim() || openedInvite.getState().invite?.code;

/** Runs `signUp(inviteCode)`. A code that was typed then leads on to Join, as a link does. */
export async function withInvite(typed, signUp) {
  const code = inviteCodeFor(typed);
  const cameByLink = code === openedInvite.getState().invite?.code;
  await signUp(code);
  if (!cameByLink) openedInvite.setState({ invite: { code } });
}
