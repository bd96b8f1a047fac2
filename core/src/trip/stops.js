// A trip's `stops` are `{id, order, label, lat, lon, via, arriveRadiusM}`, in driving order, and may be none. One
// with `via` only shapes the route. The last is the destination, and is never a via point.

export const withoutVias = (stops) => stops.filter(({ via }) => !via);
