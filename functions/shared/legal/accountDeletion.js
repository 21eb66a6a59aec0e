export const DELETED_DATA_SECTION = {
  heading: 'What is deleted',
  points: [
    'Your name, handle, bio, photo and artist names.',
    'The link between your account and your e-mail address or phone number.',
    'Your follows, saved items, lists, thanks, blocks, settings, feed and notifications.',
  ],
};

export const RETAINED_DATA_SECTION = {
  heading: 'What stays',
  points: [
    'Your posts, comments and messages, shown as from “deleted user”. Delete any post or comment that you don’t want to leave behind first.',
    'Items that you added to the catalog, and their images.',
    'Reports and moderators’ decisions, without your profile.',
    'If your account is suspended, a scrambled form of your address, so that it can’t start a new account.',
  ],
};

export const DELETION_SUMMARY =
  'Deleting your account is permanent. You are signed out at once, and your data is normally gone within minutes, always within 30 days.';

export const ACCOUNT_DELETION = {
  title: 'Delete your account',
  summary: DELETION_SUMMARY,
  sections: [
    {
      heading: 'How to do it',
      points: [
        'In the app, open your profile, then Settings, then Delete account.',
        'If you no longer have the app, write to us with the e-mail address or phone number that you sign in with. We will confirm the request there, then delete the account.',
      ],
    },
    DELETED_DATA_SECTION,
    RETAINED_DATA_SECTION,
  ],
};
