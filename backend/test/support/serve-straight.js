// The real server on the straight-line router, as a program that a test can kill. It takes options as JSON.
import { startServer } from '../../server.js';
import { straightRoads } from './straight-roads.js';

const { url } = await startServer({ port: 0, roads: straightRoads(), ...JSON.parse(process.argv[2]) });
console.log(`Convoy is running at ${url}`);
