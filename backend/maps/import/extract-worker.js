import { answerCalls } from '../worker-calls.js';
import { extractMap } from './extract.js';
import { mergeExtracts } from './merge-extracts.js';

answerCalls({ extractMap, mergeExtracts });
