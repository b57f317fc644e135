export const englishPurchaseText = {
  actions: {
    openLibrary: 'Open my Library in the app',
    appStore: 'Get Madang on the App Store',
    playStore: 'Get Madang on Google Play',
    tryAgain: 'Try again',
    checkAgain: 'Check again',
    reviewPrice: 'See the new price',
    backToPage: 'Back to the page',
    goHome: 'Go to Madang',
  },
  product: {
    fileCount: (count: number) => (count === 1 ? '1 file' : `${count} files`),
    included: 'What you get',
    delivery: 'Yours to read in the Madang app as soon as you pay.',
    buy: 'Buy now',
  },
  checkout: {
    title: 'Checkout',
    total: 'Total',
    account: 'Account',
    change: 'Change',
    changeAccount: 'Change account',
    termsTitle: 'Before you pay',
    delivery: 'Your purchase goes to this account’s Library in the Madang app.',
    refundTerms: 'You can ask for a full refund within seven days if you haven’t opened it.',
    intermediary: (sellerName: string) =>
      `You are buying from ${sellerName}. Madang is an intermediary, not the seller.`,
    pay: (price: string) => `Pay ${price}`,
  },
  receipt: {
    title: 'Payment complete',
    body: 'To open your purchase, sign in to the Madang app with this account and go to Library.',
    seller: 'Seller',
    paidAt: 'Paid',
    orderNumber: 'Order number',
  },
};
