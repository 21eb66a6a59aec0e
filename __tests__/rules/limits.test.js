import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { LIMITS } from '../../functions/shared/limits';
import { ARTIST_IDS } from '../support/rulesDocuments';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';
import * as writes from '../support/rulesWrites';

const { storeDocuments, writeAs } = setUpRulesEnvironment();

const { buildEventWrite, buildItemWrite, buildPostWrite, buildUpdate } = writes;

// Each emoji is one code point, but two UTF-16 units.
const buildText = (length) => '😀'.repeat(length);
const buildUrl = (length) => 'https://example.org/'.padEnd(length, 'a');
const buildIds = (count) => Array.from({ length: count }, (_, index) => `id-${index}`);
const buildArtistIds = (count) => ARTIST_IDS.slice(0, count);
const buildHandle = (length) => 'a'.repeat(length);

const buildProfileEdit = (fields) => buildUpdate('users/alice', fields);
const buildEntryEdit = (fields) => buildUpdate('lists/alice-list/entries/place', fields);
const buildRequestWrite = (fields) => buildPostWrite({ kind: 'request', ...fields });
const buildSuggestionWrite = (fields) => writes.buildAddressedWrite([], fields);

// The name of the limit, the field that it applies to, and the builders of the value and the write.
const LIMIT_CASES = [
  ['handleMin', 'handle', buildHandle, writes.buildProfileWrite],
  ['handleMax', 'handle', buildHandle, writes.buildProfileWrite],
  ['displayName', 'displayName', buildText, buildProfileEdit],
  ['bio', 'bio', buildText, buildProfileEdit],
  ['url', 'photoUrl', buildUrl, buildProfileEdit],
  ['url', 'thumbnailUrl', buildUrl, buildProfileEdit],
  ['featuredArtists', 'featuredArtistIds', buildArtistIds, buildProfileEdit],
  ['itemTitle', 'title', buildText, buildItemWrite],
  ['itemTitle', 'alternateTitles', (length) => [...buildIds(4), buildText(length)], buildItemWrite],
  ['alternateTitles', 'alternateTitles', buildIds, buildItemWrite],
  ['creators', 'creatorIds', buildArtistIds, buildItemWrite],
  ['yearMin', 'year', Number, buildItemWrite],
  ['yearMax', 'year', Number, buildItemWrite],
  ['url', 'imageUrl', buildUrl, buildItemWrite],
  ['url', 'thumbnailUrl', buildUrl, buildItemWrite],
  ['url', 'externalUrl', buildUrl, buildItemWrite],
  ['timeZone', 'timeZone', buildText, buildEventWrite],
  ['addressText', 'addressText', buildText, writes.buildPlaceWrite],
  ['postNote', 'note', buildText, buildPostWrite],
  ['postNote', 'note', buildText, buildRequestWrite],
  ['postNote', 'note', buildText, (fields) => writes.buildPostEdit('alice-post', fields)],
  ['requestTopic', 'topic', buildText, buildRequestWrite],
  ['recipients', 'recipientIds', buildIds, buildSuggestionWrite],
  ['commentText', 'text', buildText, (fields) => writes.buildCommentWrite('bob-post', fields)],
  ['commentText', 'text', buildText, (fields) => writes.buildCommentEdit('alice-comment', fields)],
  ['listTitle', 'title', buildText, writes.buildListWrite],
  ['listDescription', 'description', buildText, writes.buildListWrite],
  ['listEntryNote', 'note', buildText, buildEntryEdit],
  [
    'reportDetails',
    'details',
    buildText,
    (fields) => writes.buildReportWrite('user', 'bob', fields),
  ],
];

test.each(LIMIT_CASES)('applies LIMITS.%s to %s', async (name, field, buildValue, buildWrite) => {
  if (field === 'handle') await storeDocuments({ 'users/alice': null });
  const writeValue = (size) => writeAs('alice', buildWrite({ [field]: buildValue(size) }));

  await assertFails(writeValue(LIMITS[name] + (name.endsWith('Min') ? -1 : 1)));
  await assertSucceeds(writeValue(LIMITS[name]));
});
