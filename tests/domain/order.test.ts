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

test('an order stored without a selection parses', () => {
  const order = {
    ...ITEM_WITHOUT_SELECTION,
    buyerName: 'Jun Park',
    commissionRate: 0.1,
    commissionKrw: 2_000,
    netKrw: 18_000,
    status: 'paid',
    settlementId: null,
  };

  expect(orderSchema.parse(order)).toEqual({ ...order, slotId: null, slotTime: null, answers: [] });
});

test('an entitlement stored without a selection or meeting details parses', () => {
  const entitlement = {
    ...ITEM_WITHOUT_SELECTION,
    orderId: 'order-1',
    sellerName: 'Mira Kim',
    activeUntil: null,
    progress: {},
  };

  expect(entitlementSchema.parse(entitlement)).toEqual({
    ...entitlement,
    slotId: null,
    slotTime: null,
    answers: [],
    meetingDetails: '',
  });
});
