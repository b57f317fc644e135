import * as z from 'zod';

export interface TestCounts {
  passedCount: number;
  failedCount: number;
}

const jestReportSchema = z.object({
  numPassedTests: z.int(),
  numFailedTests: z.int(),
  numRuntimeErrorTestSuites: z.int(),
});

/** `reportJson` is the output of `jest --json`, or `null` if Jest exited without writing it. */
export function countTestResults(reportJson: string | null, exitCode: number): TestCounts {
  if (reportJson === null) return { passedCount: 0, failedCount: exitCode === 0 ? 0 : 1 };

  const report = jestReportSchema.parse(JSON.parse(reportJson));
  const failedCount = report.numFailedTests + report.numRuntimeErrorTestSuites;
  return {
    passedCount: report.numPassedTests,
    // Jest can fail without a failed test, as when no test matches the arguments.
    failedCount: exitCode === 0 ? failedCount : Math.max(failedCount, 1),
  };
}
