import { savedPart } from '@convoy/core/live/state';

/** How each of the reducer's effects is carried out, by its type. */
export function createEffects({ device, store, talk, guide, outbox }, parts) {
  const { seat, link, lines, cars, driving, tripDrive, leading, disk } = parts;
  const userId = () => store.getState().userId;

  return {
    askForSeat: seat.ask,
    recheck: seat.recheck,
    startRechecks: seat.startRechecks,
    stopRechecks: seat.stopRechecks,

    queueCall: ({ call }) => outbox.add(call),
    sendOutbox: outbox.nudge,

    openLink: link.open,
    closeLink: link.close,
    hurryLink: link.hurry,
    dropLink: link.drop,
    publish: ({ position }) => link.send('position', position),
    sendSignal: ({ kind }) => link.send('signal', { kind }),
    tickLink() {
      link.tick();
      outbox.tick();
      lines.fetch();
    },
    fetchLine: lines.fetch,
    forgetLine: lines.forget,

    attachVoice: ({ speakerId, serverTime }) =>
      talk.attach({ socket: link.socket(), userId: userId(), speakerId, serverTime }),
    detachVoice: () => talk.offline(),
    closeVoice: () => talk.close(),

    startRecording: tripDrive.start,
    finishDrive: tripDrive.finish,
    summariseDrive: tripDrive.summarise,

    startDriving: ({ savedCars }) => driving.start(savedCars),
    stopDriving: driving.stop,
    followTrip: driving.followTrip,
    followFix: ({ fix }) => driving.followFix(fix),
    tickCars: driving.tick,
    guideToCar: ({ userId }) => driving.guideToCar(userId),
    stopGuidance: () => guide.stop(),
    // Nobody asked for this one, so a failure shows nothing: the offer stays, and it is tried again.
    rerouteAll: () => leading.rerouteAll().catch(() => {}),

    connectCars: () => cars.apply({ type: 'connected' }),
    disconnectCars: () => cars.apply({ type: 'disconnected' }),
    showCars: () => cars.show(),
    showPositions({ batch }) {
      cars.apply({ type: 'batch', payload: batch });
      cars.show({ reportedOnly: true });
    },
    forgetOthers: cars.forgetOthers,

    speak: ({ text }) => void guide.announce(text),
    notify: ({ text }) => device.notify(userId(), text),

    saveTrip: () => disk.writeTrip(savedPart(store.getState())),
    eraseTrip: disk.erase,
    eraseCars: disk.eraseCars,
  };
}
