const NAMES_SAID = 3;

const PHRASES = {
  stale: 'lost signal',
  offRoute: 'left the route',
  stopped: 'stopped',
  behind: 'dropped far back',
};

function listNames(names) {
  const said = names.length > NAMES_SAID ? [...names.slice(0, 2), `${names.length - 2} others`] : names;
  return said.length === 1 ? said[0] : `${said.slice(0, -1).join(', ')} and ${said[said.length - 1]}`;
}

/** One line for the banner, the voice and the notification: "Red van and Camper have stopped." */
export function alertText({ lost, back, meId }, nameOf) {
  const sentence = (userIds, one, several, rest) => {
    if (userIds.length === 0) return [];
    const others = userIds.filter((userId) => userId !== meId).map((userId) => nameOf(userId));
    const names = userIds.includes(meId) ? ['You', ...others] : others;
    return [`${listNames(names)} ${userIds.length === 1 && others.length === 1 ? one : several} ${rest}.`];
  };
  const lostFor = (reason) => lost.filter((car) => car.reason === reason).map((car) => car.userId);
  return [
    ...Object.entries(PHRASES).flatMap(([reason, phrase]) =>
      sentence(lostFor(reason), 'has', 'have', phrase),
    ),
    ...sentence(back, 'is', 'are', 'back with the convoy'),
  ].join(' ');
}
