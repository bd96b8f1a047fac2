const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** Adds Swift to the end of the app delegate's `didFinishLaunchingWithOptions`. */
module.exports = (config, { tag, swift }) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag,
      src: mod.modResults.contents,
      newSrc: swift,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });
