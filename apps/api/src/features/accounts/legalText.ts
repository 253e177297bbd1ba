/** Change `TERMS_VERSION` with any change to this wording. */
export const LEGAL_SECTIONS = [
  {
    id: 'privacy',
    title: 'Privacy notice',
    paragraphs: [
      'We keep your phone number, name, profile photo and a hash of your password to run your account, and your bookings, recorded payments, reviews and feedback to run your stays. From owners we also keep their listings and the documents sent for verification, which only they and the operator can open.',
      'When you request a stay, that PG’s owner sees your name, and your phone number while the request is open, the stay is confirmed or money is due. Reviews and feedback to an owner show your first name only. Support sees your name and number when you write to it.',
      'If you allow it, your position is sent with a search to sort PGs by distance. It is not stored. On a phone, the map is drawn by Google. Your number goes to an SMS provider to deliver sign-in codes.',
      'Crash reports may go to Sentry with your account’s id, but without your number, name or position. We take no card details and no Aadhaar numbers, and we do not sell your data.',
      'You can correct your details in Profile and withdraw your consent by deleting your account. For a copy of your data, or to complain, contact the operator.',
    ],
  },
  {
    id: 'terms',
    title: 'Terms of use',
    paragraphs: [
      'Accounts are for people aged 18 or over. Keep your password and sign-in codes to yourself.',
      'A stay is an agreement between you and the PG’s owner. No bed is held until the owner approves. You pay the owner directly; the app only records payments and charges no brokerage.',
      'Owners must own or run the PGs they list, keep prices and beds accurate, and charge no brokerage.',
      'Reviews and feedback must be honest and about your own experience, with no abuse, threats or other people’s private details. The operator may hide content or listings, and suspend owners, that break these terms.',
    ],
  },
  {
    id: 'delete',
    title: 'Deleting your account',
    paragraphs: [
      'In the app or on this site, sign in, open Profile, choose Delete account and enter your password. If you have forgotten it, reset it with a code first. A confirmed stay, yours or at your PG, must end before you can delete.',
      'Your number, name, photo, password, notifications and feedback are erased at once. Pending requests close and your PGs are hidden. Your reviews remain, from “Former resident”.',
      'Records of stays and payments remain. Where you still owe money, that owner keeps your name and number until it is settled. Copies can remain in the operator’s backups until those are replaced.',
    ],
  },
];
