/** An installed app needs no cache of itself, and the phone's own map keeps its tiles. */
export function prepareForOffline() {}
