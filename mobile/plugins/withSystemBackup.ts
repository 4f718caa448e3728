// What the phone's own backup, and a transfer to a new phone, take along.
import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

type Rule = { domain: string; path: string; requireFlags?: string };

/** Android takes only what is listed, so the token, the caches and kept tiles stay behind. */
const RECORDS: Rule[] = [
  { domain: 'file', path: 'SQLite/field-mapping.db' },
  // The latest changes are still in the database's log.
  { domain: 'file', path: 'SQLite/field-mapping.db-wal' },
  // AsyncStorage, which holds the settings.
  { domain: 'database', path: 'RKStorage' },
];

/** For transfers only. Past 25 MB, Android keeps nothing of an app in the cloud. */
const GEOPDFS: Rule = { domain: 'file', path: 'geopdfs' };

const including = (...rules: Rule[]) => ({ include: rules.map((rule) => ({ $: rule })) });

const RULE_FILES = {
  // Android 12 and later.
  'xml/data_extraction_rules.xml': {
    'data-extraction-rules': {
      'cloud-backup': including(...RECORDS),
      'device-transfer': including(...RECORDS, GEOPDFS),
    },
  },
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': {
    'full-backup-content': including(...RECORDS, { ...GEOPDFS, requireFlags: 'deviceToDeviceTransfer' }),
  },
  // Earlier versions cannot tell a transfer from the cloud.
  'xml/backup_rules.xml': { 'full-backup-content': including(...RECORDS) },
};

const withRuleFiles: ConfigPlugin = (base) =>
  withDangerousMod(base, [
    'android',
    async (config) => {
      for (const [name, xml] of Object.entries(RULE_FILES)) {
        await XML.writeXMLAsync({ path: `${config.modRequest.platformProjectRoot}/app/src/main/res/${name}`, xml });
      }
      return config;
    },
  ]);

const LAUNCH_END = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

/** iOS takes a folder out of its backup only by a mark on it, and expo-file-system has no call that sets one. */
const MARK_KEPT_TILES = `var keptTiles = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("kept-tiles", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: keptTiles, withIntermediateDirectories: true)
    try? keptTiles.setResourceValues(notBackedUp)

    `;

const withoutKeptTiles: ConfigPlugin = (base) =>
  withAppDelegate(base, (config) => {
    const unmarked = config.modResults.contents.replace(MARK_KEPT_TILES, '');
    if (!unmarked.includes(LAUNCH_END)) throw new Error('AppDelegate.swift has changed: update withSystemBackup.ts');
    config.modResults.contents = unmarked.replace(LAUNCH_END, MARK_KEPT_TILES + LAUNCH_END);
    return config;
  });

const withSystemBackup: ConfigPlugin = (base) => {
  const android = withAndroidManifest(withRuleFiles(withoutKeptTiles(base)), (config) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
    return config;
  });
  // iOS backs up the documents folder, with the database and the GeoPDFs. AsyncStorage opts out unless told not to.
  return withInfoPlist(android, (config) => {
    config.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return config;
  });
};

export default withSystemBackup;
