export const defaultTitle = ({ tripId }) => (tripId ? 'Group drive' : 'Solo drive');
