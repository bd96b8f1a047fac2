const pointOf = ({ lat, lon }) => ({ lat, lon });

export function createPlaces({ api }) {
  return {
    async search(typed, near) {
      const text = typed.trim();
      if (!text) return [];
      const { places } = await api.post('/places/search', { text, near: near ? pointOf(near) : undefined });
      return places;
    },
    async reverse(point) {
      const { place } = await api.post('/places/reverse', pointOf(point));
      return place;
    },
    mapInfo: () => api.get('/map'),
  };
}
