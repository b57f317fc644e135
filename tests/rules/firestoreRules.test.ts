import { defineBlockTests } from './suites/blocks';
import { defineDocumentReadTests } from './suites/documentReads';
import { defineEntitlementTests } from './suites/entitlements';
import { defineNotificationPrefTests } from './suites/notificationPrefs';
import { defineNotificationTests } from './suites/notifications';
import { definePageTests } from './suites/pages';
import { defineQueryTests } from './suites/queries';
import { defineServerOnlyWriteTests } from './suites/serverOnlyWrites';
import { defineTextLimitTests } from './suites/textLimits';
import { defineUserTests } from './suites/users';
import { listUnevaluatedExpressions } from './support/listUnevaluatedExpressions';
import {
  resetDocuments,
  rulesProjectId,
  startRulesEnvironment,
  stopRulesEnvironment,
} from './support/rulesEnvironment';

// The suites share one file because the emulator measures coverage per upload of the rules.
beforeAll(startRulesEnvironment);
afterAll(stopRulesEnvironment);

describe('reads', () => {
  beforeAll(resetDocuments);

  describe('documents', defineDocumentReadTests);
  describe('queries', defineQueryTests);
});

describe('writes', () => {
  beforeEach(resetDocuments);

  describe('users', defineUserTests);
  describe('pages', definePageTests);
  describe('blocks', defineBlockTests);
  describe('entitlements', defineEntitlementTests);
  describe('notifications', defineNotificationTests);
  describe('notification preferences', defineNotificationPrefTests);
  describe('text limits', defineTextLimitTests);
  describe('server-only data', defineServerOnlyWriteTests);
});

test('the tests above evaluate every expression of the rules', async () => {
  expect(await listUnevaluatedExpressions(rulesProjectId)).toEqual([]);
});
