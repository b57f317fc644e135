/** Apple does not read the manifest of every static library, so the app repeats their reasons. */
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** Stored with the account. Keep it in step with the storefront's privacy policy. */
const ACCOUNT_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PhysicalAddress',
  'PaymentInfo',
  'PurchaseHistory',
  'EmailsOrTextMessages',
  'PhotosorVideos',
  'OtherUserContent',
  'ProductInteraction',
  'UserID',
  'DeviceID',
];
/** Sent to Bugsnag, without the account. */
const DIAGNOSTIC_DATA_TYPES = ['CrashData', 'OtherDiagnosticData'];

function describeDataType(type: string, isLinkedToUser: boolean) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

export const privacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: [
    ...ACCOUNT_DATA_TYPES.map((type) => describeDataType(type, true)),
    ...DIAGNOSTIC_DATA_TYPES.map((type) => describeDataType(type, false)),
  ],
};
