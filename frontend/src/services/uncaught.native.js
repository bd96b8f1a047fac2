export function onUncaughtError(listener) {
  const report = global.ErrorUtils.getGlobalHandler();
  // A fatal error ends the app, so it is passed on only once the log is written.
  const handle = (error, isFatal) => void listener(error).finally(() => report(error, isFatal));
  global.ErrorUtils.setGlobalHandler(handle);
  // React Native tracks rejections in development only.
  global.HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (id, reason) => handle(reason, false),
    onHandled() {},
  });
}
