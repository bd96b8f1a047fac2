import { answerCalls } from '../maps/worker-calls.js';
import { fuelAnswers } from './fuel-answers.js';

answerCalls(fuelAnswers);
