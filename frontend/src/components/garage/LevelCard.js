import { useState } from 'react';

import Button from '../base/Button';
import Card from '../base/Card';
import FuelLevel from './FuelLevel';
import LevelDialog from './LevelDialog';

export default function LevelCard({ vehicle }) {
  const [correcting, setCorrecting] = useState(false);
  return (
    <Card>
      <FuelLevel vehicle={vehicle} />
      <Button kind="outline" label="Correct the level" onPress={() => setCorrecting(true)} />
      {correcting && <LevelDialog vehicle={vehicle} onClose={() => setCorrecting(false)} />}
    </Card>
  );
}
