export const englishPolicies = {
  operator: 'Operated by',
  terms: {
    title: 'Terms of service',
    sections: [
      {
        heading: 'What Madang is',
        body: 'Madang hosts creators’ pages and handles orders for their products. The creator is the seller and is responsible for each product. Madang acts only as an intermediary.',
      },
      {
        heading: 'Buying',
        body: 'Prices are in won, and you are charged only the price shown at checkout. A purchase belongs to the account that paid and opens in the Madang app. You keep it even if the creator stops selling it.',
      },
      {
        heading: 'Refunds',
        body: 'You can ask for a full refund within seven days for content that you haven’t opened. Write to the address below with your order number.',
      },
      {
        heading: 'Selling',
        body: 'Sell only what you have the right to sell. We review each product before it becomes public, and again when its title, price or files change. Madang keeps a commission on each sale, at the rate of your plan when the order is placed.',
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    sections: [
      {
        heading: 'What we keep',
        body: 'Your email, display name and language; the page, products and files that you add; your orders; and your device’s notification token if you allow alerts. The app sends a crash report when it fails.',
      },
      {
        heading: 'Who sees it',
        body: 'Your page and approved products are public. A creator sees your display name on your order, but not your email. Our staff see products and orders to review and support them.',
      },
      {
        heading: 'Who processes it',
        body: 'Google Firebase runs our accounts and database, a storage provider holds uploaded files, Apple and Google deliver notifications, and Bugsnag receives crash reports. You enter payment details on the payment provider’s page, and Madang never receives them.',
      },
      {
        heading: 'Cookies',
        body: 'This site sets one cookie, when you sign in, and keeps it for up to 14 days. It has no advertising or tracking scripts.',
      },
      {
        heading: 'Your choices',
        body: 'To see, correct or delete your data, write to the address below. We keep order records for accounting.',
      },
    ],
  },
};
