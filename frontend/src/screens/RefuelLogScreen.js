import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import EmptyState from '../components/base/EmptyState';
import Button from '../components/base/Button';
import ConfirmDialog from '../components/base/ConfirmDialog';
import { SharedLayer } from '../components/base/ModalLayer';
import MenuSheet from '../components/base/MenuSheet';
import TaskError from '../components/base/TaskError';
import LoadingState from '../components/base/LoadingState';
import ConsumptionCard from '../components/garage/ConsumptionCard';
import LevelCard from '../components/garage/LevelCard';
import RefuelCard from '../components/garage/RefuelCard';
import RefuelDialog from '../components/garage/RefuelDialog';
import VehicleDialog from '../components/garage/VehicleDialog';
import CardList from '../components/layout/CardList';
import Page from '../components/layout/Page';
import useLoaded from '../hooks/useLoaded';
import useVehicle from '../hooks/useVehicle';
import { convoy } from '../services/convoy';

export default function RefuelLogScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const vehicle = useVehicle(vehicleId);
  const revision = useStore(convoy.garage.store, (garage) => garage.revision);
  const refuels = useLoaded(
    useCallback(() => convoy.garage.refuels(vehicleId), [vehicleId]),
    revision,
  );
  const [open, setOpen] = useState({});
  const close = () => setOpen({});

  if (!vehicle) {
    return (
      <Page back title="Refuel log">
        <EmptyState icon="car" title="This vehicle was deleted" text="Its drives are still in History." />
      </Page>
    );
  }
  return (
    <Page
      back
      scrolls={false}
      title={vehicle.name}
      subtitle="Refuel log"
      action={{ icon: 'ellipsis', label: 'Vehicle menu', onPress: () => setOpen({ dialog: 'menu' }) }}
    >
      <CardList
        data={refuels.data ?? []}
        header={
          <>
            <ConsumptionCard vehicle={vehicle} />
            <LevelCard vehicle={vehicle} />
            <Button icon="plus" label="Log a refuel" onPress={() => setOpen({ dialog: 'refuel' })} />
            <TaskError task={refuels} />
          </>
        }
        renderItem={({ item: refuel }) => (
          <RefuelCard
            refuel={refuel}
            vehicle={vehicle}
            onEdit={() => setOpen({ dialog: 'refuel', refuel })}
            onDelete={() => setOpen({ dialog: 'deleteRefuel', refuel })}
          />
        )}
        ListEmptyComponent={
          refuels.pending ? (
            <LoadingState />
          ) : (
            <EmptyState icon="gas-pump" title="No refuels yet" text="Log the next one when you fill up." />
          )
        }
      />
      {open.dialog && (
        <SharedLayer>
          {open.dialog === 'menu' && (
            <MenuSheet
              title={vehicle.name}
              items={[
                { icon: 'pen', label: 'Edit vehicle', onPress: () => setOpen({ dialog: 'vehicle' }) },
                {
                  icon: 'trash',
                  label: 'Delete vehicle',
                  danger: true,
                  onPress: () => setOpen({ dialog: 'deleteVehicle' }),
                },
              ]}
              onClose={close}
            />
          )}
          {open.dialog === 'vehicle' && <VehicleDialog vehicle={vehicle} onClose={close} />}
          {open.dialog === 'refuel' && (
            <RefuelDialog vehicleId={vehicleId} refuel={open.refuel} onClose={close} />
          )}
          {open.dialog === 'deleteRefuel' && (
            <ConfirmDialog
              title="Delete this refuel?"
              text="The level and the learned consumption are worked out again without it."
              label="Delete"
              onConfirm={() => convoy.garage.removeRefuel(open.refuel.id)}
              onClose={close}
            />
          )}
          {open.dialog === 'deleteVehicle' && (
            <ConfirmDialog
              title="Delete this vehicle?"
              text="Its refuel log and learned consumption are erased. The drives that you recorded with it are kept."
              label="Delete"
              onConfirm={() => convoy.garage.removeVehicle(vehicleId).then(() => navigation.goBack())}
              onClose={close}
            />
          )}
        </SharedLayer>
      )}
    </Page>
  );
}
