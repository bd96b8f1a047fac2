import { answerCalls } from '../maps/worker-calls.js';
import { outlineOf } from './outline.js';
import { GpxProblem, readGpx } from './read-gpx.js';

answerCalls({
  outline(bytes) {
    try {
      return { outline: outlineOf(readGpx(bytes)) };
    } catch (error) {
      if (error instanceof GpxProblem) return { problem: error.message };
      throw error;
    }
  },
});
