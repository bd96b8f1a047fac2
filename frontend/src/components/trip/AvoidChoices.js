import { AVOIDABLE } from '@convoy/core/schemas/route';

import Choice from '../base/Choice';
import Labelled from '../base/Labelled';
import ListCard from '../base/ListCard';
import { ROAD_KINDS } from './route-words';

export default function AvoidChoices({ value, onChange }) {
  const set = (changed, isAvoided) =>
    onChange(AVOIDABLE.filter((kind) => (kind === changed ? isAvoided : value.includes(kind))));
  return (
    <Labelled label="Avoid" hint="For every car, wherever there is another way.">
      <ListCard>
        {AVOIDABLE.map((kind) => (
          <Choice
            key={kind}
            {...ROAD_KINDS[kind]}
            value={value.includes(kind)}
            onChange={(on) => set(kind, on)}
          />
        ))}
      </ListCard>
    </Labelled>
  );
}
