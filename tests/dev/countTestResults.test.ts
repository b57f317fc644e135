import { countTestResults } from '@/dev/launcher/countTestResults';

function createReport(overrides: Record<string, number>): string {
  const counts = { numPassedTests: 5, numFailedTests: 0, numRuntimeErrorTestSuites: 0 };
  return JSON.stringify({ ...counts, ...overrides });
}

test('a successful run has no failures', () => {
  expect(countTestResults(createReport({}), 0)).toEqual({ passedCount: 5, failedCount: 0 });
});

test('a test file that does not load counts as a failure', () => {
  const report = createReport({ numFailedTests: 2, numRuntimeErrorTestSuites: 1 });

  expect(countTestResults(report, 1).failedCount).toBe(3);
});

test('a non-zero exit code without a failed test counts as a failure', () => {
  expect(countTestResults(createReport({}), 1).failedCount).toBe(1);
});

test('a crash before the report is written counts as a failure', () => {
  expect(countTestResults(null, 1)).toEqual({ passedCount: 0, failedCount: 1 });
});
