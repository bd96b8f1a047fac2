// Runs in the visitor's page before the app does. Only the demo server sends it.
(function seatVisitor() {
  const POLL_MS = 250;
  const KMH_PER_MS = 3.6;

  for (const [key, value] of JSON.parse(document.currentScript.dataset.storage))
    localStorage.setItem(key, value);

  // The app tidies its address to `/`, where a reload would lose the simulated location.
  for (const method of ['pushState', 'replaceState']) {
    history[method] = (state) => History.prototype[method].call(history, state, '');
  }

  async function readPosition() {
    const { ts, lat, lon, speedKmh, headingDeg, accuracyM } = await (await fetch('/demo/fix')).json();
    const speed = speedKmh / KMH_PER_MS;
    return {
      timestamp: ts,
      coords: { latitude: lat, longitude: lon, accuracy: accuracyM, heading: headingDeg, speed },
    };
  }

  const unavailable = (onError) => () => onError?.({ code: 2, message: 'The demo has stopped.' });

  Object.assign(navigator.geolocation, {
    getCurrentPosition: (onPosition, onError) => void readPosition().then(onPosition, unavailable(onError)),
    watchPosition(onPosition, onError) {
      let latest = 0;
      const deliverIfNew = (position) => {
        if (position.timestamp <= latest) return;
        latest = position.timestamp;
        onPosition(position);
      };
      return setInterval(() => readPosition().then(deliverIfNew, unavailable(onError)), POLL_MS);
    },
    clearWatch: (id) => clearInterval(id),
  });

  const query = navigator.permissions.query.bind(navigator.permissions);
  navigator.permissions.query = async (permission) =>
    permission.name === 'geolocation' ? { state: 'granted' } : query(permission);
})();
