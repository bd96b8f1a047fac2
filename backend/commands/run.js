import { existsSync, readFileSync } from 'node:fs';
import { parseArgs, parseEnv } from 'node:util';
import { optionsFromEnvironment } from '../config.js';
import { SetupError } from '../errors.js';
import { version } from '../version.js';

const USAGE = `Usage:
  convoy [options]                  Serve the API and the web app
  convoy backup FILE [--data DIR]   Copy the database to FILE, also while the server runs
  convoy restore FILE [--data DIR]  Fill an empty database from FILE
  convoy users list [--data DIR]    List the accounts
  convoy users remove EMAIL         Delete an account and all its records

Options:
  --port N            Port to listen on (8000)
  --host ADDRESS      Address to listen on (127.0.0.1); 0.0.0.0 lets phones connect
  --data DIR          Folder for the SQLite database and the map (./data)
  --map FILE_OR_URL   Import an OpenStreetMap .osm.pbf, once, and remember it; several make one map
  --country CC        The map's country, which sets the driving side (found from the map)
  --traffic FILE      A file of slow and closed stretches
  --version, --help

DATABASE_URL selects PostgreSQL, REDIS_URL joins several nodes, and SMTP_URL sends mail.
Variables are also read from ./.env.`;

const OPTION_OF_FLAG = {
  port: 'port',
  host: 'host',
  data: 'dataDir',
  map: 'map',
  country: 'country',
  traffic: 'trafficFile',
};

function readArguments(args) {
  const options = { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } };
  for (const flag of Object.keys(OPTION_OF_FLAG))
    options[flag] = { type: 'string', multiple: flag === 'map' };
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    throw new SetupError(`${error.message.split('. ')[0]}. See --help.`);
  }
}

/** A flag outranks the environment, which outranks ./.env. */
function readOptions(flags, env) {
  const fromFile = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  const options = optionsFromEnvironment({ ...fromFile, ...env });
  for (const [flag, option] of Object.entries(OPTION_OF_FLAG))
    options[option] = flags[flag] ?? options[option];
  return options;
}

export async function runCommand(args, env) {
  const { values: flags, positionals } = readArguments(args);
  if (flags.help) return console.log(USAGE);
  if (flags.version) return console.log(version);

  const options = readOptions(flags, env);
  const [command, ...operands] = positionals;
  if (!command) return (await import('./serve.js')).serve(options);
  if (command === 'users') return (await import('./users.js')).users(options, operands);
  if (!['backup', 'restore'].includes(command))
    throw new SetupError(`There is no command "${command}". See --help.`);
  if (operands.length !== 1) throw new SetupError(`Name one file: convoy ${command} FILE`);
  return (await import('./backup.js'))[command](options, operands[0]);
}
