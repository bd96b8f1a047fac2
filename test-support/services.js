import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findProgram, needsProgram } from './needs.js';

const CADDYFILE = path.resolve(import.meta.dirname, '../deploy/Caddyfile');
const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const POSTGRES_DIRS = existsSync(DEBIAN_POSTGRES)
  ? readdirSync(DEBIAN_POSTGRES).map((version) => path.join(DEBIAN_POSTGRES, version, 'bin'))
  : [];

// PostgreSQL refuses to run as root.
const NOBODY = 65534;
const postgresUser = process.getuid() === 0 ? { uid: NOBODY, gid: NOBODY } : {};

export const needsPostgres = () => needsProgram('initdb', POSTGRES_DIRS);
export const needsRedis = () => needsProgram('redis-server');
export const needsProxy = () => needsProgram('caddy');

export async function freePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await promisify(server.close).call(server);
  return port;
}

/** Starts a program and waits for its `ready` line. Gives the function that stops it. */
async function launch(program, args, { ready, stopSignal, onLog, ...options }) {
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'exit');
  const kill = () => child.kill(stopSignal);
  process.once('exit', kill);

  if (onLog) child.stderr.on('data', onLog);
  let output = '';
  await new Promise((resolve, reject) => {
    const read = (chunk) => ready.test((output = output.slice(-2000) + chunk)) && resolve();
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    exited.then(() => reject(new Error(`${program} did not start:\n${output}`)), reject);
  });
  return async () => {
    process.off('exit', kill);
    kill();
    await exited;
  };
}

/** `restart(whileDown?)` ends the service abruptly, awaits `whileDown`, and starts it on the same port. */
async function service(url, dir, start) {
  let halt = await start();
  return {
    url,
    async restart(whileDown) {
      await halt();
      await whileDown?.();
      halt = await start();
    },
    async stop() {
      await halt();
      await rm(dir, { recursive: true, force: true });
    },
  };
}

export async function startPostgres() {
  const dir = await mkdtemp(path.join(os.tmpdir(), 'convoy-postgres-'));
  if (postgresUser.uid) await chown(dir, NOBODY, NOBODY);
  const options = { ...postgresUser, cwd: dir, env: { ...process.env, LC_ALL: 'C' } };
  const initArgs = ['-D', dir, '-U', 'convoy', '-A', 'trust', '-E', 'UTF8', '--no-sync'];
  await promisify(execFile)(findProgram('initdb', POSTGRES_DIRS), initArgs, options);

  const port = await freePort();
  // Without fsync a commit still outlives the process, which is all that these tests end.
  const args = ['-D', dir, '-h', '127.0.0.1', '-p', `${port}`, '-k', '', '-N', '300', '-F'];
  return service(`postgres://convoy@127.0.0.1:${port}/postgres`, dir, () =>
    launch(findProgram('postgres', POSTGRES_DIRS), args, {
      ...options,
      ready: /ready to accept connections/,
      stopSignal: 'SIGQUIT',
    }),
  );
}

async function runSql(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the server at TEST_POSTGRES_URL, or else on a server of its own. */
export async function createPostgresDatabase() {
  const shared = process.env.TEST_POSTGRES_URL;
  if (!shared) {
    const { url, stop } = await startPostgres();
    return { url, drop: stop };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(shared, `create database ${name}`);
  return {
    url: new URL(`/${name}`, shared).href,
    drop: () => runSql(shared, `drop database ${name} with (force)`),
  };
}

export async function startRedis() {
  const dir = await mkdtemp(path.join(os.tmpdir(), 'convoy-redis-'));
  const port = await freePort();
  const args = ['--bind', '127.0.0.1', '--port', `${port}`, '--dir', dir, '--save', '', '--appendonly', 'no'];
  return service(`redis://127.0.0.1:${port}`, dir, () =>
    launch('redis-server', args, { ready: /Ready to accept connections/, stopSignal: 'SIGKILL' }),
  );
}

/** Caddy with deploy/Caddyfile before the servers at `nodeUrls`, on plain HTTP and loopback alone. */
export async function startProxy(nodeUrls) {
  const dir = await mkdtemp(path.join(os.tmpdir(), 'convoy-proxy-'));
  const address = `127.0.0.1:${await freePort()}`;
  const url = `http://${address}`;
  const NODES = nodeUrls.map((node) => new URL(node).host).join(' ');
  const options = { env: { PATH: process.env.PATH, HOME: dir, DOMAIN: url, NODES } };
  const adapted = await promisify(execFile)('caddy', ['adapt', '--config', CADDYFILE], options);
  const config = { ...JSON.parse(adapted.stdout), admin: { disabled: true } };
  config.apps.http.servers.srv0.listen = [address];
  const file = path.join(dir, 'config.json');
  await writeFile(file, JSON.stringify(config));

  let log = '';
  const proxy = await service(url, dir, () =>
    launch('caddy', ['run', '--config', file], {
      ...options,
      ready: /serving initial configuration/,
      stopSignal: 'SIGKILL',
      onLog: (chunk) => (log += chunk),
    }),
  );
  return { ...proxy, log: () => log };
}

/**
 * A real SMTP server. `messages` holds what it received, parsed by mailparser. `codeFor(address)` waits for a
 * mail to that address which it has not read yet, and gives its code. `refuse(status)` makes it turn
 * recipients away, until `refuse(null)`.
 */
export async function startSmtp() {
  const [{ simpleParser }, { SMTPServer }] = await Promise.all([import('mailparser'), import('smtp-server')]);
  const messages = [];
  const read = new Set();
  const arrivals = new EventEmitter();
  let refusal = null;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, session, done) =>
      done(refusal && Object.assign(new Error(`Cannot deliver to <${address}>`), { responseCode: refusal })),
    onData: (stream, session, done) =>
      simpleParser(stream).then((message) => {
        messages.push(message);
        arrivals.emit('message');
        done();
      }, done),
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function codeFor(address) {
    const unread = () => messages.filter((mail) => mail.to.value[0].address === address && !read.has(mail));
    while (unread().length === 0) await once(arrivals, 'message', { signal: AbortSignal.timeout(30_000) });
    const mails = unread();
    mails.forEach((mail) => read.add(mail));
    return /code is (\d{6})/.exec(mails.at(-1).text)[1];
  }

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    messages,
    codeFor,
    refuse: (status) => void (refusal = status),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
