export const terms = {
  title: 'Terms of use',
  summary:
    'Tandem shows the plans that your employer holds for you, and lets you claim, contribute and keep your details up to date. Your plan contract decides what is covered. We use your information only to run your plans.',
  updateTitle: 'Our terms have changed',
  updateMessage: 'Read and accept the new version to keep using Tandem.',
  version: 'Version {{version}}',
  sections: {
    service: {
      title: 'What Tandem is',
      body: 'Tandem is your insurer’s app for your group insurance and workplace savings. If what you see here differs from your plan contract, the contract applies. Estimates and projections are not promises or advice.',
    },
    account: {
      title: 'Your account',
      body: 'Link only your own plans and keep your password to yourself. Anyone whose face or fingerprint is saved on your phone can open Tandem if you turn on biometrics. Call your insurer if you think someone else has used your account.',
    },
    claims: {
      title: 'Claims',
      body: 'Claim only expenses that were really incurred, and declare what another plan has paid. Keep your original receipts for 12 months. Your insurer may check a claim with the provider and recover an amount paid in error. When you claim for a dependant, you confirm that you may share their information.',
    },
    savings: {
      title: 'Savings',
      body: 'Investments can lose value, and past returns don’t predict future ones. You are responsible for staying within your contribution room. Withdrawals may be taxed.',
    },
    privacy: {
      title: 'Privacy',
      body: 'Your insurer collects your contact, health, banking and tax details only to run your plans and meet its legal duties. Your employer doesn’t see your claims. Your location is used only when you search for a provider, and isn’t kept. Tandem has no advertising and no trackers.',
    },
    rights: {
      title: 'Your rights',
      body: 'You can get a copy of your information, ask for a correction or delete your account at any time. Deleting it removes your sign-in and the data on your phone. Your insurer keeps your plan records as the law requires.',
    },
    changes: {
      title: 'Messages and changes',
      body: 'You agree to receive notices about your plans by email and in the app. If these terms change, we’ll ask you to accept the new version.',
    },
  },
};
