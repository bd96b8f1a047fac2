import { looksLikeInviteLink, parseInviteLink } from '@convoy/client/trips/invite-link';
import * as Linking from 'expo-linking';
import { createStore } from 'zustand';

/** The invite link that was opened last, held until someone is signed in to follow it. */
export const openedInvite = createStore(() => ({ invite: null }));

export const forgetInvite = () => openedInvite.setState({ invite: null });

export function openInvite(url) {
  if (url && looksLikeInviteLink(url))
    openedInvite.setState({ invite: parseInviteLink(url) ?? { damaged: true } });
}

// In this order, since a link can arrive while JavaScript is starting.
Linking.addEventListener('url', ({ url }) => openInvite(url));
openInvite(Linking.getLinkingURL());
