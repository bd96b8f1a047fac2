const withLaunchCode = require('./with-launch-code');

// expo-sqlite keeps its files in Documents/SQLite, which iOS copies to iCloud. Drives are backed up to the
// user's own server and nowhere else. AsyncStorage excludes itself, and Android has allowBackup.

const EXCLUDE_FROM_BACKUP = `    var drivesFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: drivesFolder, withIntermediateDirectories: true)
    try? drivesFolder.setResourceValues(noBackup)`;

module.exports = (config) =>
  withLaunchCode(config, { tag: 'convoy-no-drive-backup', swift: EXCLUDE_FROM_BACKUP });
