export const FUEL_TYPES = {
  petrol: { label: 'Petrol', icon: 'gas-pump', store: 'Tank capacity', full: 'Tank full' },
  diesel: { label: 'Diesel', icon: 'gas-pump', store: 'Tank capacity', full: 'Tank full' },
  electric: { label: 'Electric', icon: 'charging-station', store: 'Battery capacity', full: 'Battery full' },
};
