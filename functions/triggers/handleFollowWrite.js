import { countFollow } from '../counters/countFollow.js';
import { syncFollowTimeline } from '../feed/syncFollowTimeline.js';
import { notifyFollow } from '../notifications/notifyFollow.js';
import { combineHandlers } from '../runtime/events.js';
import { countWrite } from '../safety/countWrite.js';

export const handleFollowWrite = combineHandlers(
  countFollow,
  syncFollowTimeline,
  notifyFollow,
  countWrite,
);
