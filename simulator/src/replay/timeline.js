/** A virtual clock: jobs run in time order, and those due together in the order that they were added. */
export function createTimeline() {
  const jobs = []; // The next job is last, where taking it is cheap.
  const timeline = {
    now: 0,
    at(time, job) {
      let index = jobs.length;
      while (index > 0 && jobs[index - 1].time <= time) index--;
      jobs.splice(index, 0, { time, job });
    },
    runUntil(time) {
      while (jobs.length && jobs.at(-1).time <= time) {
        const next = jobs.pop();
        timeline.now = Math.max(timeline.now, next.time);
        next.job();
      }
      timeline.now = time;
    },
  };
  return timeline;
}
