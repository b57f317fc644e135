import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '@/package.json';
import { blockedPermissions } from '@/prebuild/blockedPermissions';

const NODE_MODULES_DIRECTORY = path.join(__dirname, '../../node_modules');
const PERMISSION_PATTERN = /(?<=<uses-permission\s+android:name=")[\w.]+/g;

function listDeclaredPermissions(packageName: string): string[] {
  const manifestPath = path.join(
    NODE_MODULES_DIRECTORY,
    packageName,
    'android/src/main/AndroidManifest.xml',
  );
  if (!existsSync(manifestPath)) return [];
  return readFileSync(manifestPath, 'utf8').match(PERMISSION_PATTERN) ?? [];
}

test("every permission in a dependency's manifest is used or blocked", () => {
  const permissions = Object.keys(packageJson.dependencies).flatMap(listDeclaredPermissions);

  expect(new Set(permissions.filter((name) => !blockedPermissions.includes(name)))).toEqual(
    new Set([
      'android.permission.ACCESS_NETWORK_STATE',
      // expo-image-picker's plugin blocks it.
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.VIBRATE',
    ]),
  );
});
