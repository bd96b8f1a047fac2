import { workerData } from 'node:worker_threads';
import { openMapDatabase } from '../map-database.js';
import { answerCalls } from '../worker-calls.js';
import { tileReader } from './cut-tile.js';

answerCalls({ tile: tileReader(openMapDatabase(workerData.mapDir)) });
