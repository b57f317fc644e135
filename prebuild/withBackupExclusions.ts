import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  XML,
} from 'expo/config-plugins';

import { ACCOUNTS_DIRECTORY } from '../services/FileStorage';

const RULES_RESOURCE_NAME = 'data_extraction_rules';

/** expo-file-system cannot set the attribute. On a directory it also applies to the contents. */
const IOS_EXCLUSION_SOURCE = `    var accountsUrl = URL.documentsDirectory.appending(path: "${ACCOUNTS_DIRECTORY}")
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: accountsUrl, withIntermediateDirectories: true)
    try? accountsUrl.setResourceValues(resourceValues)`;

const withIosExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: IOS_EXCLUSION_SOURCE,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

/** From Android 12, `allowBackup: false` does not stop a transfer to a new device. */
const withAndroidExclusion: ConfigPlugin = (config) =>
  withAndroidManifest(config, async (modConfig) => {
    const exclude = ['root', 'file', 'database', 'sharedpref'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    await XML.writeXMLAsync({
      path: `${modConfig.modRequest.platformProjectRoot}/app/src/main/res/xml/${RULES_RESOURCE_NAME}.xml`,
      xml: { 'data-extraction-rules': { 'device-transfer': { exclude } } },
    });
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

/** Keeps the session and the accounts' files, such as purchased videos, on this device. */
export const withBackupExclusions: ConfigPlugin = (config) =>
  withAndroidExclusion(withIosExclusion(config));
