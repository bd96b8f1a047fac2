import { useCallback, useState } from 'react';

import { SharedLayer } from '../components/base/ModalLayer';
import LoadingState from '../components/base/LoadingState';
import CameraButton from '../components/live/CameraButton';
import DrivingLayout from '../components/live/DrivingLayout';
import GuidanceBanner from '../components/live/GuidanceBanner';
import { rowHeight } from '../components/live/SlidingRows';
import StopChips from '../components/live/StopChips';
import TalkButton from '../components/live/TalkButton';
import TripBanners from '../components/live/TripBanners';
import TripDialogs from '../components/live/TripDialogs';
import TripList from '../components/live/TripList';
import TripMap from '../components/live/TripMap';
import TripSheetHead from '../components/live/TripSheetHead';
import useFocus from '../hooks/live/useFocus';
import useShown from '../hooks/live/useShown';
import useTask from '../hooks/useTask';
import { convoy } from '../services/convoy';
import { space } from '../theme/tokens';

export default function LiveTripScreen() {
  const trip = useShown(convoy.live.store, (live) => live.trip);
  return trip ? <LiveTrip trip={trip} /> : <LoadingState />;
}

function LiveTrip({ trip }) {
  const [tab, setTab] = useState('convoy');
  const [open, setOpen] = useState(false);
  const [dialog, showDialog] = useState(null);
  const camera = useFocus('convoy');
  const task = useTask();
  const carCount = useShown(convoy.live.cars, ({ order }) => order.length);

  // The tabs are the sheet's large handle: one opens it, and the open one closes it again.
  function chooseTab(chosen) {
    setOpen(!open || chosen !== tab);
    setTab(chosen);
  }

  const { settle } = camera;
  const guideTo = useCallback(
    (userId) => {
      convoy.live.guideToCar(userId);
      settle('me');
      setOpen(false);
    },
    [settle],
  );

  // Beside the cars, the Fuel tab holds its buttons, and the Convoy tab may say what is wrong with the route.
  const spareRows = tab === 'fuel' ? 1 : trip.routeProblem ? 2 : 0;
  const sheet = {
    open,
    onOpenChange: setOpen,
    listHeight: (carCount + spareRows) * rowHeight() + space.sm,
    head: <TripSheetHead trip={trip} tab={tab} onTab={chooseTab} />,
    list: (
      <TripList
        trip={trip}
        tab={tab}
        foundId={camera.focus.userId}
        onFind={camera.find}
        onGuide={guideTo}
        onFuelAhead={() => showDialog('fuelAhead')}
        onRefuel={() => showDialog('refuel')}
      />
    ),
  };
  return (
    <>
      <DrivingLayout
        renderMap={(frame) => <TripMap trip={trip} frame={frame} camera={camera} />}
        guidance={<GuidanceBanner menuLabel="Trip menu" onMenu={() => showDialog('menu')} />}
        chips={<StopChips trip={trip} onPress={() => showDialog('stops')} />}
        renderBanners={(most) => (
          <TripBanners
            trip={trip}
            task={task}
            most={most}
            onGuide={guideTo}
            onReroute={() => showDialog('reroute')}
          />
        )}
        cameraButton={<CameraButton camera={camera} />}
        talkButton={<TalkButton />}
        sheet={sheet}
      />
      {dialog && (
        <SharedLayer>
          <TripDialogs trip={trip} shown={dialog} show={showDialog} task={task} />
        </SharedLayer>
      )}
    </>
  );
}
