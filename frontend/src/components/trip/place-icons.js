const ICONS = {
  city: 'city',
  town: 'city',
  village: 'house-chimney',
  pass: 'mountain',
  street: 'road',
  address: 'house',
  fuel: 'gas-pump',
  charging: 'charging-station',
  parking: 'square-parking',
  toilets: 'restroom',
  campsite: 'campground',
  restaurant: 'utensils',
  cafe: 'mug-saucer',
  hotel: 'bed',
  hospital: 'hospital',
  repair: 'wrench',
  point: 'location-crosshairs',
  postcode: 'envelope',
};

export const placeIcon = (kind) => ICONS[kind] ?? 'location-dot';
