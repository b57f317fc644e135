/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { type Fact, FactList } from '../purchases/FactList';
import { useStorefront } from '../StorefrontEnv';

/** Lists the details that are configured. */
export function OperatorDetails() {
  const { text, config } = useStorefront();
  const labels = text.sellerDetails;
  const details = config.operatorDetails;
  const facts: Fact[] = [
    [labels.businessName, config.operatorName],
    [labels.representativeName, details.representativeName ?? ''],
    [labels.registrationNumber, details.registrationNumber ?? ''],
    [labels.mailOrderNumber, details.mailOrderNumber ?? ''],
    [labels.address, details.address ?? ''],
    [labels.phoneNumber, details.phoneNumber ?? ''],
    [labels.email, config.operatorEmail],
  ];
  return (
    <section class="operator list">
      <h2>{text.policies.operator}</h2>
      <FactList facts={facts.filter(([, value]) => value !== '')} />
    </section>
  );
}
