/** Runs `job` every `everyMs`, never twice at once. A run of failures is logged once. */
export function repeat({ clock, log }, name, everyMs, job) {
  let running = null;
  let isFailing = false;

  function run() {
    running ??= job()
      .then(
        () => (isFailing = false),
        (err) => {
          if (!isFailing) log.warn({ err }, `Could not ${name}`);
          isFailing = true;
        },
      )
      .finally(() => (running = null));
    return running;
  }

  const timer = clock.setInterval(run, everyMs);
  return {
    run,
    async stop() {
      clock.clearInterval(timer);
      await running;
    },
  };
}
