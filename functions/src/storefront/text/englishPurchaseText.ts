import { englishDiscountText } from './englishDiscountText';
import { englishLibraryText } from './englishLibraryText';
import { englishOrderText } from './englishOrderText';
import { englishProductText } from './englishProductText';

export const englishPurchaseText = {
  ...englishProductText,
  ...englishLibraryText,
  ...englishOrderText,
  discount: englishDiscountText,
  actions: {
    openLibrary: 'Open my Library in the app',
    openPurchase: 'Open in the app',
    viewPurchases: 'See all my purchases',
    appStore: 'Get Madang on the App Store',
    playStore: 'Get Madang on Google Play',
    tryAgain: 'Try again',
    checkAgain: 'Check again',
    reviewPrice: 'See the new price',
    chooseTime: 'See open times',
    editBrief: 'Edit my answers',
    returnToCheckout: 'Return to checkout',
    backToPage: 'Back to the page',
    goHome: 'Go to Madang',
  },
  checkout: {
    title: 'Checkout',
    total: 'Total',
    dueToday: 'Due today',
    nextCharge: 'Next charge',
    changeSlot: 'Change time',
    edit: 'Edit',
    editBrief: 'Edit answers',
    account: 'Account',
    change: 'Change',
    changeAccount: 'Change account',
    termsTitle: 'Before you pay',
    delivery: 'Your purchase goes to this account’s Library in the Madang app.',
    contentRefund: 'You can ask for a full refund within seven days if you haven’t opened it.',
    bookingRefund: 'You can ask for a full refund until 24 hours before the start.',
    commissionRefund:
      'A commission is made for you, so a refund is at the seller’s discretion. If the seller declines your request, you get a full refund.',
    renewal: (price: string) =>
      `Your payment method is saved and charged ${price} every month until you cancel.`,
    intermediary: (sellerName: string) =>
      `You are buying from ${sellerName}. Madang is an intermediary, not the seller.`,
    pay: (price: string) => `Pay ${price}`,
  },
  receipt: {
    title: 'Payment complete',
    body: 'To open your purchase, sign in to the Madang app with this account and go to Library.',
    bookingBody: 'Your time is booked. You’ll also find it in your Library in the Madang app.',
    commissionBody:
      'The creator has your request. The finished work will appear in your Library in the Madang app.',
    meetingDetails: 'Where to meet',
    openLink: (host: string) => `Open ${host}`,
    seller: 'Seller',
    paidAt: 'Paid',
    orderNumber: 'Order number',
    period: 'Period',
    renewalBody: 'Your membership was renewed for a month.',
    downloadFiles: 'Download the files',
    manageMembership: 'Manage membership',
  },
};
