import { randomUUID } from 'node:crypto';
import { createClient } from 'redis';

const PREFIX = 'convoy:';
const RECONNECT_MS = 250;
const ANSWER_WITHIN_MS = 1000;
const ALONE_FOR_MS = 5000;
const MAX_WAITING_COMMANDS = 50_000;

const COUNT_HIT = `
  local count = redis.call('INCRBY', KEYS[1], ARGV[2])
  if count <= 0 then redis.call('DEL', KEYS[1]) return {0, tonumber(ARGV[1])} end
  if redis.call('PTTL', KEYS[1]) < 0 then redis.call('PEXPIRE', KEYS[1], ARGV[1]) end
  return {count, redis.call('PTTL', KEYS[1])}`;
const TAKE_LEASE = `
  redis.call('SET', KEYS[1], ARGV[1], 'NX', 'PX', ARGV[2])
  return redis.call('GET', KEYS[1])`;
const RENEW_LEASE = `
  if redis.call('GET', KEYS[1]) ~= ARGV[1] then return 0 end
  return redis.call('PEXPIRE', KEYS[1], ARGV[2])`;
const DROP_LEASE = `
  if redis.call('GET', KEYS[1]) == ARGV[1] then redis.call('DEL', KEYS[1]) end`;

const ignore = () => {};

/** The command's answer, or null if Redis is away or hangs. */
function answerOf(command) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ANSWER_WITHIN_MS, null);
    command.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

/** The cluster's operations on Redis. None of them throws or waits long, and the link heals by itself. */
export function createRedisLink({ redisUrl, log, onMessage, onRestored }) {
  const nodeId = randomUUID();
  /** By name, `{heard, aloneUntil}`: how many messages came from other nodes, and how long to assume there is none. */
  const topics = new Map();
  const options = {
    url: redisUrl,
    socket: { reconnectStrategy: RECONNECT_MS },
    commandsQueueMaxLength: MAX_WAITING_COMMANDS,
  };
  // An offline queue would replay old positions and audio when Redis returns.
  const commands = createClient({ ...options, disableOfflineQueue: true });
  const subscriber = createClient(options);
  const clients = [commands, subscriber];
  let reportedDown = false;

  function hear(text, channel) {
    const name = channel.slice(PREFIX.length);
    const topic = topics.get(name);
    if (!topic || text.startsWith(nodeId)) return;
    topic.heard += 1;
    topic.aloneUntil = 0;
    onMessage(name, JSON.parse(text.slice(nodeId.length)));
  }

  /** Resolves to the number of nodes that got it, this one included, or to nothing. */
  async function send(name, message) {
    if (commands.isReady)
      return commands.publish(PREFIX + name, nodeId + JSON.stringify(message)).catch(ignore);
  }

  /** The proxy keeps a trip on one node, so mostly nobody else listens. A node that starts to, says so. */
  async function sendIfHeard(name, message) {
    const topic = topics.get(name);
    if (topic?.aloneUntil > performance.now()) return;
    const heardBefore = topic?.heard;
    const isAlone = (await send(name, message)) === 1 && topic && topic.heard === heardBefore;
    if (isAlone) topic.aloneUntil = performance.now() + ALONE_FOR_MS;
  }

  async function subscribeTo(names) {
    if (!subscriber.isReady || names.length === 0) return;
    const channels = names.map((name) => PREFIX + name);
    await answerOf(subscriber.subscribe(channels, hear));
  }

  async function onReady() {
    await subscribeTo([...topics.keys()]);
    if (!clients.every((client) => client.isReady)) return;
    if (reportedDown) log.warn('Redis is back');
    reportedDown = false;
    onRestored();
  }

  function onError(error) {
    if (!reportedDown)
      log.warn(`Redis is out of reach (${error.code ?? error.message}); this node works alone`);
    reportedDown = true;
  }

  const firstAttempts = clients.map((client) =>
    answerOf(client.on('error', onError).on('ready', onReady).connect()),
  );
  const run = (script, key, ...values) =>
    answerOf(commands.eval(script, { keys: [PREFIX + key], arguments: values.map(String) }));

  return {
    ready: Promise.all(firstAttempts),

    send,
    sendIfHeard,
    listen(topic) {
      topics.set(topic, { heard: 0, aloneUntil: 0 });
      return subscribeTo([topic]);
    },
    stopListening(topic) {
      topics.delete(topic);
      if (subscriber.isOpen) subscriber.unsubscribe(PREFIX + topic).catch(ignore);
    },

    async countHit(key, windowMs, step) {
      const answer = await run(COUNT_HIT, `hits:${key}`, windowMs, step);
      return answer && { count: answer[0], ttlMs: answer[1] };
    },

    takeLease: (key, holder, ttlMs) => run(TAKE_LEASE, `lease:${key}`, holder, ttlMs),
    renewLease: async (key, holder, ttlMs) => (await run(RENEW_LEASE, `lease:${key}`, holder, ttlMs)) === 1,
    dropLease: (key, holder) => void run(DROP_LEASE, `lease:${key}`, holder),

    async close() {
      // Lets a last `ended` reach the other nodes.
      await answerOf(commands.ping());
      for (const client of clients) if (client.isOpen) client.destroy();
    },
  };
}
