import { entitlementSchema, orderSchema } from '@/domain/order';

const ITEM_WITHOUT_SELECTION = {
  id: 'order-1',
  productId: 'product-1',
  productType: 'pdf',
  productTitle: 'Spring Etudes',
  coverKey: null,
  sellerId: 'mira',
  buyerId: 'jun',
  amountKrw: 20_000,
  createdAt: new Date('2027-01-10T03:00:00Z'),
};

const ENTITLEMENT_WITHOUT_SELECTION = {
  ...ITEM_WITHOUT_SELECTION,
  orderId: 'order-1',
  sellerName: 'Mira Kim',
  activeUntil: null,
  progress: {},
};

const DEFAULT_FIELDS = {
  slotId: null,
  slotTime: null,
  answers: [],
  redemption: null,
  isStampEnabled: false,
  delivery: null,
  deliveryKeys: [],
  previousSlotTime: null,
  openedAt: null,
  refundRequest: null,
};

test('an order stored without a selection, a delivery or a refund parses', () => {
  const order = {
    ...ITEM_WITHOUT_SELECTION,
    buyerName: 'Jun Park',
    commissionRate: 0.1,
    commissionKrw: 2_000,
    netKrw: 18_000,
    status: 'paid',
    settlementId: null,
  };

  expect(orderSchema.parse(order)).toEqual({
    ...order,
    ...DEFAULT_FIELDS,
    isOpeningTracked: false,
    remindedAt: null,
    refund: null,
  });
});

test('an entitlement stored without a selection, a delivery or a renewal parses', () => {
  expect(entitlementSchema.parse(ENTITLEMENT_WITHOUT_SELECTION)).toEqual({
    ...ENTITLEMENT_WITHOUT_SELECTION,
    ...DEFAULT_FIELDS,
    meetingDetails: '',
    renewal: null,
  });
});

test.each([
  [{ lesson: 12.5, text: '3', list: [1], map: {}, empty: null }, { lesson: 12.5 }],
  [{ lesson: 0, negative: -1, infinite: Infinity, undefinedNumber: NaN }, { lesson: 0 }],
  [{ lesson: 3, constructor: 'text' }, { lesson: 3 }],
  ['text', {}],
  [undefined, {}],
])('the progress %j parses as %j', (progress, expectedProgress) => {
  const entitlement = { ...ENTITLEMENT_WITHOUT_SELECTION, progress };

  expect(entitlementSchema.parse(entitlement).progress).toEqual(expectedProgress);
});
