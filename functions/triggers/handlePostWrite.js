import { countPost } from '../counters/countPost.js';
import { fanOutPost } from '../feed/fanOutPost.js';
import { notifyPost } from '../notifications/notifyPost.js';
import { combineHandlers } from '../runtime/events.js';
import { countWrite } from '../safety/countWrite.js';

export const handlePostWrite = combineHandlers(countPost, fanOutPost, notifyPost, countWrite);
