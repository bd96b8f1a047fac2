export function onUncaughtError(listener) {
  const report = global.ErrorUtils.getGlobalHandler();
  // A fatal error ends the app, so it is passed on only once the log is written.
  global.ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error).finally(() => report(error, isFatal));
  });
}
