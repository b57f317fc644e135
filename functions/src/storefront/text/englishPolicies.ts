export const englishPolicies = {
  operator: 'Operated by',
  contents: 'On this page',
  terms: {
    title: 'Terms of service',
    summary: 'The rules for buying and selling on Madang.',
    sections: [
      {
        heading: 'What Madang is',
        body: 'Madang hosts creators’ pages and handles orders for their products. The creator is the seller and is responsible for each product. Madang acts only as an intermediary.',
      },
      {
        heading: 'Your account',
        body: 'You sign in with an email and password, or with Apple. One account works on this site and in the app, for both buying and selling. Keep its sign-in details to yourself.',
      },
      {
        heading: 'Buying',
        body: 'Prices are in won, and you are charged only the total shown at checkout, after any discount code. A purchase belongs to the account that paid and opens in the Madang app. You keep a lecture or file even if the creator stops selling it. It is for your own use, and not to be shared or resold. A creator can have each PDF stamped with your name and order number.',
      },
      {
        heading: 'Memberships',
        body: 'A membership renews every month on the day you joined, at the price you joined at, until you cancel. A discount code covers only the first month. You can cancel at any time, in the app or under My purchases, and keep access to the end of the month you paid for. If a charge fails, we retry it for three days before the membership ends. If the creator stops it, or we take it down, you keep the month you paid for and are not charged again.',
      },
      {
        heading: 'Bookings',
        body: 'Your time is booked when the payment completes, and you then see where to meet. Times are in Korea time. If the last place goes to someone else while you pay, you are not charged.',
      },
      {
        heading: 'Commissions',
        body: 'A commission is custom work. You answer the creator’s questions before you pay, and the finished work is delivered to your Library.',
      },
      {
        heading: 'Refunds',
        body: 'You can ask for a full refund within seven days for content that you haven’t opened, and until 24 hours before a booking. For a commission, a refund is at the seller’s discretion. If the seller cancels a booking or declines a commission, you get a full refund. To ask, open the purchase in the app and request a refund, or write to the address below with your order number. The seller and our staff both see a request made in the app. A refund ends your access, and these terms do not limit your rights under the law.',
      },
      {
        heading: 'Selling',
        body: 'Sell only what you have the right to sell. Before your first product, you give us accurate seller details and a payout account. We review each product before it becomes public, and again when its title, price or files change. Madang keeps a commission on each sale, at the rate of your plan when the order is placed.',
      },
      {
        heading: 'Settlements',
        body: 'We close your sales each calendar month, in Korea time, and pay the rest to your payout account after the commission. A refund counts in the month in which it is made, and returns its commission. A month that ends below zero is deducted from your next payout.',
      },
      {
        heading: 'Plans and ad credit',
        body: 'You buy a plan or ad credit through the App Store or Google Play, which also handles its refund. A plan lowers your commission, and renews until you cancel it in that store. Ad credit pays for days in the Featured list, which is marked as advertising. If a promotion stops early, its unused days return as credit.',
      },
      {
        heading: 'Reports and takedowns',
        body: 'Fraud, copyright infringement, harassment, sexual or violent content and spam are not allowed. Anyone can report a page or product, and you can block someone or report a conversation in the app. We can take down a product or a whole page, and tell its creator why. Sales and renewals then stop, and buyers keep what they bought. To object, write to the address below.',
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    summary: 'What Madang keeps about you, why, and who sees it.',
    sections: [
      {
        heading: 'What we keep',
        body: 'To run your account: your email, display name and language, and your device’s notification token if you allow alerts. To deliver what you buy: your orders, booked times, answers to a commission’s questions, and how far you have watched or read. To let you talk to a creator or buyer: your messages and their images. To review a report: what you wrote, and your display name or the email that you chose to leave. The app sends a crash report when it fails.',
      },
      {
        heading: 'If you sell',
        body: 'We also keep the page, products and files that you add, your payout account and your seller details. A business’s details are shown on its Seller details page. An individual’s legal name and phone number, and every payout account, stay private.',
      },
      {
        heading: 'Sign in with Apple',
        body: 'Apple gives us an identifier for your account, your email or a private relay address, and, the first time, the name that you choose to share. We never receive your Apple password.',
      },
      {
        heading: 'Payments',
        body: 'You enter payment details on the payment provider’s page, and Madang never receives them. For a membership, we keep the provider’s billing key so that it can renew. For a plan or ad credit, we keep the store’s receipt and check it with Apple or Google.',
      },
      {
        heading: 'Who sees it',
        body: 'Your page and approved products are public. A creator sees your display name, booked time and answers on your order, but not your email. A stamped PDF shows your display name and order number to anyone who opens it. Our staff see products, seller details, orders, refund requests and reports to review and support them. They see a conversation only if one of you reports it, and then only its last 20 messages with their images. We do not tell anyone who reported them.',
      },
      {
        heading: 'Who processes it',
        body: 'Google Firebase runs our accounts and database and sends password reset emails. A storage provider holds uploaded files, a payment provider takes payments, Apple and Google deliver notifications, and Bugsnag receives crash reports.',
      },
      {
        heading: 'Visit counts',
        body: 'On a creator’s page and product pages we count visits, taps on links and product views, and we count views and taps of Featured products. We use the referring address, the link’s source tag and your browser’s name to tell which site or app you came from, and then discard them. Only totals are stored, and the creator sees them. Counting sets no cookie and stores no IP address or other identifier. Daily totals are deleted after 180 days.',
      },
      {
        heading: 'Cookies',
        body: 'One cookie keeps you signed in for up to 14 days, one keeps your answers for a commission or an unsent question for a day, and one protects an Apple sign-in for 30 minutes. There are no advertising or analytics scripts from other companies. We use your IP address to limit repeated attempts.',
      },
      {
        heading: 'Deleting your account',
        body: 'You can delete your account in the app’s Settings, or with the link below, once no payout, order, payment or refund is open. Your sign-in, email, profile and page are removed at once. Within minutes we also delete your Library, stamped PDFs, notifications, settings, seller details, payout account, unsold products, discount codes, promotions, visit counts and unused files, stop every membership that you pay or are paid for, and, if you confirm with Apple, disconnect Sign in with Apple. Unused ad credit is lost. A plan keeps renewing until you cancel it in the App Store or Google Play.',
      },
      {
        heading: 'What remains afterwards',
        body: 'For accounting and disputes, we keep the records of orders, payments, settlements, payouts and ad credit, with the names and answers on each order, and reports that you sent or that are about you, with their names and messages. Buyers keep the products, posts and files that they bought from you. People you wrote to keep the conversation, without your name, until they delete their account too. Your page’s address is reserved for 30 days, or for a year if we had taken the page down, and we keep your account’s random identifier.',
      },
      {
        heading: 'Your choices',
        body: 'To see or correct your data, or for help deleting it, write to the address below.',
      },
    ],
  },
  contact: {
    title: 'Contact',
    summary: 'Write to us about an order, a refund, your account or a page that breaks the rules.',
    orderHint: 'For an order or a refund, include the order number from your receipt.',
    purchases: 'Find an order or cancel a membership',
    passwordReset: 'Reset your password',
    terms: 'Read the refund terms',
  },
};
