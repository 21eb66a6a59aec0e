// Each tour starts on the first demo member's feed and changes no content. The screenshot script
// and the accessibility test supply the driver: `press(name, role?)`, `fillIn(label, text)`, and
// `inspect(screenName, text)`, which waits for `text` and then examines the screen.

async function tourPosts({ press, inspect }) {
  await inspect('feed', /^A town where/);
  await press(/^Post about Pedro Páramo/);
  await inspect('post', /^The second reading/);
  await press('Post options');
  await inspect('post-menu', 'Share');
  await press(/^Block @/);
  await inspect('block-sheet', 'Also report');
  await press('Close');
  await press('Post options');
  await press(/^Report/);
  await inspect('report', 'Send report');
  await press('Close');
  await press('Back');
  await press('In answer to a request');
  await inspect('request', 'Does animation count?');
}

async function tourItems({ press, inspect }) {
  await press('Open Pedro Páramo');
  await inspect('item', /^It reads like a piece/);
  await press('Add to list');
  await inspect('add-to-list-sheet', 'Presents to give');
  await press('Close');
  await press('Send');
  await inspect('people-picker', 'Tomás Reyes');
  await press('Close');
  await press('Juan Rulfo', 'link');
  await inspect('artist', 'Works');
}

async function tourEvents({ press, inspect }) {
  await press('Saved');
  await press('Events', 'radio');
  await inspect('saved-events', 'Upcoming');
  await press(/^Late Quartets/);
  await inspect('event', /^Stone walls/);
  await press(/^Venue/, 'link');
  await inspect('place', 'Upcoming events');
}

async function tourCompose({ press, fillIn, inspect }) {
  await press('Compose');
  await inspect('compose', 'Publish');
  await press(/^Choose/);
  await inspect('item-picker', 'Recently saved or added');
  await press(/^Kind of Blue/);
  await fillIn('Note', 'Still the best way to end a long day.');
  await press('Suggest', 'radio');
  await inspect('compose-suggestion', 'Anyone');
  await press('Ask', 'radio');
  await inspect('compose-request', 'Publish');
  await press('Close');
  await inspect('discard-dialog', 'Keep editing');
}

async function tourExplore({ press, fillIn, inspect }) {
  await press('Explore', 'tab');
  await inspect('explore', 'Popular this week');
  await fillIn('Search', 'crusoe');
  await press(/^The Life and Strange/);
  await inspect('item-long-title', /^The title gives/);
  await press('Back');
  await fillIn('Search', 'wong');
  await inspect('search', 'Chungking Express');
  await press('Create new item');
  await fillIn('Title', 'Pedro Paramo');
  await inspect('item-editor', 'Possible duplicate');
  await press('Event', 'radio');
  await inspect('event-editor', 'All day');
  await press('Place', 'radio');
  await inspect('place-editor', 'Such as 38.7223');
}

async function tourInbox({ press, inspect }) {
  await press(/^Notifications/, 'tab');
  await inspect('notifications', /thanked you/);
  await press(/^Messages/, 'tab');
  await inspect('messages', 'I have a spare ticket.');
  await press(/^Inês Duarte, .*Saved!/);
  await inspect('thread', 'You trusted me once, so:');
}

async function tourProfiles({ press, inspect }) {
  await press('Your profile');
  await inspect('own-profile', /^A whole library/);
  await press('Edit');
  await inspect('edit-profile', 'Add artist name');
  await press('Close');
  await press(/followers$/);
  await inspect('followers', 'ليلى حداد');
  await press(/^宮本 蓮.*, @/);
  await inspect('profile-japanese', /^何度読んでも/);
  await press('Back');
  await press(/^ليلى حداد, @/);
  await inspect('profile-arabic', /^رواية قصيرة/);
  await press('Back');
  await press(/^Hana Sato, @/);
  await press('Lists', 'tab');
  await inspect('profile-lists', 'Films for grey days');
  await press(/^Films for grey days/);
  await inspect('public-list', 'Wong Kar-wai');
}

async function tourCollections({ press, inspect }) {
  await press('Saved');
  await inspect('saved', 'Music · 1959');
  await press('Lists');
  await inspect('lists', 'Presents to give');
  await press(/^Presents to give/);
  await inspect('list', 'Italo Calvino');
  await press('Options for Solaris');
  await inspect('entry-menu', 'Move up');
  await press('Add a note');
  await inspect('entry-note', 'Save note');
  await press('Close');
  await press('List options');
  await press('Edit list');
  await inspect('list-editor', 'Save changes');
}

async function tourSettings({ press, inspect }) {
  await press('Your profile');
  await press('Settings');
  await inspect('settings', 'New followers');
  for (const [row, screenName, text] of [
    ['Suspended members', 'suspended-members', 'Suspended members'],
    ['Blocked members', 'blocked-members', 'Nobody is blocked'],
    ['Import your library', 'import', 'Choose a file'],
    ['Privacy policy', 'privacy', 'support@foyer.example'],
    ['Delete account', 'delete-account', 'Delete my account'],
  ]) {
    await press(row);
    await inspect(screenName, text);
    await press('Back');
  }
  await press('Reports');
  await inspect('reports', 'Dismiss');
  await press(/^Suspend @/);
  await inspect('suspend-member', 'Suspend member');
}

export const MEMBER_TOURS = {
  tourPosts,
  tourItems,
  tourEvents,
  tourCompose,
  tourExplore,
  tourInbox,
  tourProfiles,
  tourCollections,
  tourSettings,
};
