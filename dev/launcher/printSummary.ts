import { getPageUrl } from '@/domain/storefrontUrls';

import { getFakesUrl, getStorefrontUrl, ports } from '../addresses';
import { accounts, SEED_PASSWORD } from '../seed/accounts';

function formatRows(rows: [label: string, value: string][]): string {
  return rows.map(([label, value]) => `  ${label.padEnd(24)}${value}`).join('\n');
}

export function printSummary(host: string): void {
  const addresses = formatRows([
    ['App (browser or phone)', `http://${host}:${ports.metro}`],
    ["Mira's public page", getPageUrl(getStorefrontUrl(host), 'mira')],
    ['Auth emulator', `http://${host}:${ports.auth}`],
    ['Firestore emulator', `http://${host}:${ports.firestore}`],
    ['Functions emulator', `http://${host}:${ports.functions}`],
    ['Fakes', getFakesUrl(host)],
  ]);
  const logins = formatRows(Object.values(accounts).map(({ email, summary }) => [email, summary]));
  console.log(`
Madang is running.

${addresses}

Test logins, all with the password ${SEED_PASSWORD}

${logins}

Press Ctrl-C to save the data and stop.
`);
}
