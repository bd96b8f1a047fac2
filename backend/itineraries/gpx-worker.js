import { answerCalls } from '../maps/worker-calls.js';
import { outlineOfGpx } from './outline.js';
import { GpxProblem, readGpx } from './read-gpx.js';

answerCalls({
  outline(bytes) {
    try {
      return { outline: outlineOfGpx(readGpx(bytes)) };
    } catch (error) {
      if (error instanceof GpxProblem) return { problem: error.message };
      throw error;
    }
  },
});
