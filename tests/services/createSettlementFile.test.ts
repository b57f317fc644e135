import { parse } from 'papaparse';

import type { SettlementEntry } from '@/domain/settlement';
import { createSettlementFile } from '@/services/createSettlementFile';

const SALE: SettlementEntry = {
  id: 'sale',
  kind: 'sale',
  sellerId: 'mira',
  orderId: '0K7M2Q9XW4TB8N3D',
  period: '2027-02',
  productTitle: '가을 왈츠',
  buyerName: 'Jiwoo',
  grossKrw: 20_000,
  commissionKrw: 2_000,
  refundsKrw: 0,
  netKrw: 18_000,
  createdAt: new Date('2027-01-31T15:30:00Z'),
};

function createFile(
  pages: SettlementEntry[][],
  { rowCount = pages.flat().length, signal = new AbortController().signal } = {},
) {
  return createSettlementFile(
    {
      countEntries: () => Promise.resolve(rowCount),
      readAllEntries: (_sellerId, _period, { onPage }) => {
        pages.forEach((page) => onPage(page));
        return Promise.resolve();
      },
    },
    { sellerId: 'mira', period: '2027-02', getLabel: (label) => label, onProgress() {}, signal },
  );
}

async function createText(pages: SettlementEntry[][]): Promise<string> {
  return Buffer.from((await createFile(pages))!.content).toString();
}

async function createRow(changes: Partial<SettlementEntry>) {
  const text = await createText([[{ ...SALE, ...changes }]]);
  return parse<Record<string, string>>(text, { header: true }).data[0]!;
}

test('the file is UTF-8 with a byte order mark, dated in Seoul', async () => {
  expect(await createText([[SALE]])).toBe(
    '\uFEFFdate,kind,orderNumber,item,buyer,gross,commission,refunds,net\r\n' +
      '2027-02-01 00:30,sale,0K7M2Q9XW4TB8N3D,가을 왈츠,Jiwoo,20000,2000,0,18000\r\n',
  );
});

test('negative amounts stay numbers', async () => {
  const amounts = { grossKrw: 0, commissionKrw: -2_000, refundsKrw: 20_000, netKrw: -18_000 };

  expect(await createText([[{ ...SALE, ...amounts }]])).toContain(',0,-2000,20000,-18000\r\n');
});

test.each(['=1+1', '+82', '-2', '@SUM(A1)', '=A1\n+B1', ' =1+1', '＝1+1', '\tTab'])(
  'the formula %j is written as text',
  async (buyerName) => {
    expect((await createRow({ buyerName })).buyer).toBe(`'${buyerName}`);
  },
);

test.each(['1234567890123456', '1234567890123E12'])(
  'the order number %s is written as text, which Excel does not round',
  async (orderId) => {
    expect((await createRow({ orderId })).orderNumber).toBe(`'${orderId}`);
  },
);

test.each(['1/2', '50%', '1:1', '3.10', 'true'])(
  'the title %s is written as text, which a spreadsheet does not convert',
  async (productTitle) => {
    expect((await createRow({ productTitle })).item).toBe(`'${productTitle}`);
  },
);

test('a title with commas, quotes and a line break stays in one cell', async () => {
  const productTitle = 'Waltz, "slow"\nand soft';

  expect((await createRow({ productTitle })).item).toBe(productTitle);
});

test('each entry of each page is one line', async () => {
  const text = await createText([[SALE, SALE], [SALE], []]);

  expect(text.match(/\r\n/g)).toHaveLength(4);
});

test('a period of 100,001 entries is refused', async () => {
  await expect(createFile([], { rowCount: 100_001 })).rejects.toMatchObject({
    code: 'export-too-large',
  });
});

test('a cancelled export returns no partial file', async () => {
  expect(await createFile([[SALE]], { signal: AbortSignal.abort() })).toBeNull();
});
