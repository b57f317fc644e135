import { LOOPBACK_HOST, ports } from '@/dev/addresses';

interface CoverageNode {
  sourcePosition: { line: number; currentOffset: number; endOffset: number };
  values?: { value: object }[];
  children?: CoverageNode[];
}

interface CoverageReport {
  rules: { files: [{ content: string }] };
  report: CoverageNode[];
}

function listUnevaluatedNodes(node: CoverageNode): CoverageNode[] {
  // An operand that short-circuit evaluation skipped has an empty value.
  const isEvaluated = node.values?.some(({ value }) => Object.keys(value).length > 0);
  return isEvaluated ? (node.children ?? []).flatMap(listUnevaluatedNodes) : [node];
}

/** Lists each expression that no request has evaluated since the rules were uploaded. */
export async function listUnevaluatedExpressions(projectId: string): Promise<string[]> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/projects/${projectId}:ruleCoverage`,
  );
  const { rules, report } = (await response.json()) as CoverageReport;
  return report.flatMap(listUnevaluatedNodes).map(({ sourcePosition }) => {
    const { line, currentOffset, endOffset } = sourcePosition;
    return `firestore.rules:${line} ${rules.files[0].content.slice(currentOffset, endOffset + 1)}`;
  });
}
