import { MAX_MEMBERS } from '@convoy/core/schemas/trip';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';

import useMyMembership from '../../hooks/useMyMembership';
import useTask from '../../hooks/useTask';
import { overHome } from '../../navigation/stack-state';
import { convoy } from '../../services/convoy';
import Button from '../base/Button';
import ConfirmDialog from '../base/ConfirmDialog';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';
import { SharedLayer } from '../base/ModalLayer';
import Notice from '../base/Notice';
import Section from '../base/Section';
import TaskError from '../base/TaskError';
import { leadAfterLeaving } from '../live/exit-words';
import InviteCard from './InviteCard';
import MemberDialog from './MemberDialog';
import MemberList from './MemberList';
import PlannedRoute from './PlannedRoute';
import TripVehicle from './TripVehicle';

const WAYS_OUT = {
  leave: (lead) => ({
    label: 'Leave trip',
    title: 'Leave this trip?',
    text: `You can join again with the invite code. ${lead}`.trim(),
  }),
  end: () => ({
    label: 'End trip',
    title: 'End this trip?',
    text: 'It ends for everyone, and its invite code stops working.',
  }),
};

function WayIn({ trip, me, isLive }) {
  const navigation = useNavigation();
  if (isLive) return <Button label="Return to trip" onPress={() => navigation.reset(overHome('LiveTrip'))} />;
  if (trip.status === 'draft' && me.role !== 'leader') {
    return (
      <Notice text="The leader has not started this trip yet. Nothing is shared until you tap Start driving." />
    );
  }
  const label =
    trip.status === 'draft' ? 'Start trip' : me.state === 'active' ? 'Resume trip' : 'Start driving';
  return <Button icon="play" label={label} onPress={() => navigation.navigate('LocationGate', { trip })} />;
}

/** A trip's code, stops and members, and the way in. */
export default function TripPlan({ trip }) {
  const navigation = useNavigation();
  const me = useMyMembership(trip);
  const isLive = useStore(convoy.live.store, (live) => live.phase === 'live' && live.trip.id === trip.id);
  const choosingVehicle = useTask();
  const [wayOut, setWayOut] = useState(null);
  const [memberAction, setMemberAction] = useState(null);
  if (!me) return null;

  const leads = me.role === 'leader';
  const members = trip.members.filter(({ state }) => state !== 'left');
  return (
    <>
      <WayIn trip={trip} me={me} isLive={isLive} />
      {trip.inviteCode && <InviteCard trip={trip} />}
      <Section title="Itinerary">
        <PlannedRoute trip={trip} startsHere={leads && trip.status === 'draft'} />
        {leads && (
          <Button
            kind="outline"
            icon="pen"
            label="Edit itinerary"
            onPress={() => navigation.navigate('Itinerary', { tripId: trip.id })}
          />
        )}
      </Section>
      {!isLive && <TripVehicle trip={trip} task={choosingVehicle} />}
      <TaskError task={choosingVehicle} />
      <Section title={`Members · ${members.length} of ${MAX_MEMBERS}`}>
        <MemberList members={members} />
        {leads && members.length > 1 && (
          <ListCard>
            <ListRow icon="crown" label="Transfer leader" onPress={() => setMemberAction('transfer')} />
            <ListRow icon="user-minus" label="Remove member" onPress={() => setMemberAction('remove')} />
          </ListCard>
        )}
      </Section>
      {(members.length > 1 || !leads) && (
        <Button kind="quietDanger" label="Leave trip" onPress={() => setWayOut('leave')} />
      )}
      {leads && <Button kind="quietDanger" label="End trip" onPress={() => setWayOut('end')} />}
      {memberAction && (
        <SharedLayer>
          <MemberDialog trip={trip} action={memberAction} onClose={() => setMemberAction(null)} />
        </SharedLayer>
      )}
      {wayOut && (
        <ConfirmDialog
          {...WAYS_OUT[wayOut](leadAfterLeaving(trip, me.userId))}
          onConfirm={async () => {
            await convoy.trips[wayOut](trip.id);
            if (navigation.isFocused()) navigation.goBack();
          }}
          onClose={() => setWayOut(null)}
        />
      )}
    </>
  );
}
