export const RULES = {
  title: 'Community rules',
  summary:
    'Foyer is for passing on what you love. Disagree about the work, and be decent to the person.',
  sections: [
    {
      heading: 'Not allowed',
      points: [
        'Harassment, bullying, or sharing someone’s private details.',
        'Hate towards people for who they are.',
        'Threats, or encouraging violence or self-harm.',
        'Pornography, and any sexual content involving minors.',
        'Spam, scams and unwanted advertising.',
        'Pretending to be someone else. Only feature artist names that are yours.',
        'Anything unlawful, including links to pirated copies.',
      ],
    },
    {
      heading: 'Look after the catalog',
      points: [
        'Search before you add an item, and use the one that is already there.',
        'Keep titles and details accurate. Your opinion belongs in a post.',
        'If an item is wrong, choose “Report an error” on its page.',
      ],
    },
    {
      heading: 'When something is wrong',
      points: [
        'Report a post, comment, message, list or member from its menu. The member isn’t told who reported them.',
        'Block a member to hide each of you from the other at once.',
        'Moderators review reports, and may remove content or suspend an account. A suspended member is shown the reason, and can write to us to appeal.',
      ],
    },
  ],
};
