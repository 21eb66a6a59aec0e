import { DELETED_DATA_SECTION, RETAINED_DATA_SECTION } from './accountDeletion.js';

export const PRIVACY = {
  title: 'Privacy policy',
  summary:
    'Foyer stores what it needs to work. It shows no advertising, uses no analytics and sells nothing about you.',
  sections: [
    {
      heading: 'What Foyer stores',
      points: [
        'Your e-mail address or phone number, only in a scrambled form (a keyed hash) that recognizes you when you sign in. No member or moderator can see it.',
        'Your profile: name, handle, bio, photo and artist names.',
        'What you add: items, images, posts, comments, thanks, follows, saved items, lists, messages, blocks, reports and settings.',
        'Your feed, your notifications, and when you last read each conversation.',
        'To limit abuse, short-lived counts of your activity, and of sign-in attempts by scrambled address and IP address.',
        'Photos are resized on your phone, which removes their location and camera details.',
        'When you import a library, the file is read on your phone. Only details of the books and films in it are sent.',
      ],
    },
    {
      heading: 'Who can see it',
      points: [
        'Every member can see your profile, follows, public posts and suggestions, comments on those, public lists and the items you add.',
        'A suggestion to chosen people is shown only to them. Saved items, private lists and settings are shown only to you.',
        'Messages are shown only to the two of you. They are not end-to-end encrypted.',
        'When something is reported, moderators see who reported it and a copy of it, kept until the report is resolved. That is the only way they see a message. Their decisions are logged.',
        'Anyone who has the web address of an image can open it. Shared Foyer links show nothing about you outside the app.',
        'The people who run Foyer’s servers can access stored data to operate the service.',
      ],
    },
    {
      heading: 'Who helps run Foyer',
      points: [
        'Google Firebase hosts accounts and data. Its request logs hold IP addresses for a limited time.',
        'A mail provider, and for phone numbers a text-message gateway, receives your address in order to deliver each code.',
        'Sentry may receive a report when the app fails: the kind of error, where in the code it happened, and the versions of the app and of your phone’s system. A report holds no name, address, code or anything you wrote.',
      ],
    },
    {
      heading: 'Your choices',
      points: [
        'Your phone keeps your session, recent searches, recently viewed content and unsent messages. Signing out erases them.',
        'In Settings you can export your data, or delete your account. Deletion finishes within 30 days.',
      ],
    },
    { ...DELETED_DATA_SECTION, heading: 'What is deleted with your account' },
    RETAINED_DATA_SECTION,
  ],
};
