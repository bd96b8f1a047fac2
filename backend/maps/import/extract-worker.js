import { answerCalls } from '../worker-calls.js';
import { extractMap } from './extract.js';

answerCalls({ extractMap });
