/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
export type Fact = [label: string, value: string];

export function FactList({ facts }: { facts: Fact[] }) {
  return (
    <dl class="facts">
      {facts.map(([label, value]) => (
        <div>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
