import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../components/base/Button';
import { SharedLayer } from '../components/base/ModalLayer';
import CameraButton from '../components/live/CameraButton';
import Chip from '../components/live/Chip';
import DestinationChip from '../components/live/DestinationChip';
import { EDGE } from '../components/live/driving-frame';
import DrivingLayout from '../components/live/DrivingLayout';
import GuidanceBanner from '../components/live/GuidanceBanner';
import SoloBanners from '../components/live/SoloBanners';
import SoloDialogs from '../components/live/SoloDialogs';
import SoloFigures from '../components/live/SoloFigures';
import SoloMap from '../components/live/SoloMap';
import useFocus from '../hooks/live/useFocus';
import useShown from '../hooks/live/useShown';
import useTask from '../hooks/useTask';
import { overHome } from '../navigation/stack-state';
import { convoy } from '../services/convoy';

const RECORDING = { turn: 'solo', title: 'Solo drive', text: 'Recorded for you alone' };

export default function SoloDriveScreen({ navigation }) {
  const destination = useShown(convoy.solo.store, (solo) => solo.destination);
  const [dialog, showDialog] = useState(null);
  const camera = useFocus('me');
  const task = useTask();

  async function stop() {
    const { drive, message } = await convoy.solo.stop();
    navigation.reset(overHome('DriveSummary', drive ? { driveId: drive.id } : { message }));
  }

  const chip = { style: styles.chip, onPress: () => showDialog('destination') };
  const head = (
    <>
      <SoloFigures />
      <Button icon="stop" label="Stop" onPress={() => task.run(stop)} />
    </>
  );
  return (
    <>
      <DrivingLayout
        renderMap={(frame) => <SoloMap destination={destination} frame={frame} camera={camera} />}
        guidance={
          <GuidanceBanner
            instead={destination ? null : RECORDING}
            menuLabel="Drive menu"
            onMenu={() => showDialog('menu')}
          />
        }
        chips={
          destination ? (
            <DestinationChip alone name={destination.label} {...chip} />
          ) : (
            <Chip
              wide
              icon="magnifying-glass"
              title="Set a destination"
              label="Set a destination"
              {...chip}
            />
          )
        }
        renderBanners={(most) => <SoloBanners task={task} most={most} />}
        cameraButton={camera.focus.kind === 'free' && <CameraButton camera={camera} />}
        sheet={{ head }}
      />
      {dialog && (
        <SharedLayer>
          <SoloDialogs destination={destination} shown={dialog} show={showDialog} task={task} />
        </SharedLayer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', maxWidth: '90%', marginHorizontal: EDGE },
});
