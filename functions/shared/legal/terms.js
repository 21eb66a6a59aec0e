export const TERMS = {
  title: 'Terms of use',
  summary: 'By signing in to Foyer you accept these terms and the community rules.',
  sections: [
    {
      heading: 'Your account',
      points: [
        'You must be at least 13, or older where your country’s law requires it.',
        'Whoever can read the codes sent to your e-mail address or phone number can sign in as you, so keep them to yourself.',
        'Foyer is free. You can delete your account at any time in Settings.',
      ],
    },
    {
      heading: 'What you share',
      points: [
        'Your posts, comments, messages, lists and photos remain yours. You allow Foyer to store them and show them to the people you share them with.',
        'Only share what you have the right to share.',
        'Items that you add, and their images, join a catalog that every member uses. You can edit one for 24 hours. It stays after you leave, and moderators may correct it.',
      ],
    },
    {
      heading: 'Conduct',
      points: [
        'Foyer has no tolerance for abusive behaviour or objectionable content. The community rules say what that means.',
        'Moderators may remove content and suspend accounts that break the rules or the law.',
        'Don’t overload the service, collect members’ data from it, or get around a block or a suspension.',
      ],
    },
    {
      heading: 'The service',
      points: [
        'Members write the catalog, so check dates, addresses and links before you rely on them.',
        'Foyer is provided as it is, and may change, pause or close. Nothing here limits the rights that the law gives you as a consumer.',
        'When these terms change, the new version appears on this page.',
      ],
    },
  ],
};
