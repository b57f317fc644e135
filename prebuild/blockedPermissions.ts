/** Permissions that Expo's template or a library would merge into the manifest, by their source. */
const UNUSED_PERMISSIONS = {
  template: ['android.permission.SYSTEM_ALERT_WINDOW'],
  // The system's pickers grant access to the picked file.
  fileLibraries: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
  // The system's event editor needs neither.
  calendar: ['android.permission.READ_CALENDAR', 'android.permission.WRITE_CALENDAR'],
  netInfo: ['android.permission.ACCESS_WIFI_STATE'],
  installReferrer: ['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
  // The app schedules no local notification and starts no foreground service.
  notificationLibraries: [
    'android.permission.ACCESS_NOTIFICATION_POLICY',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
  ],
  // A dependency of expo-notifications. Android's launchers count the displayed notifications.
  shortcutBadger: [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};

export const blockedPermissions = Object.values(UNUSED_PERMISSIONS).flat();
