import { countComment } from '../counters/countComment.js';
import { notifyComment } from '../notifications/notifyComment.js';
import { combineHandlers } from '../runtime/events.js';
import { countWrite } from '../safety/countWrite.js';

export const handleCommentWrite = combineHandlers(countComment, notifyComment, countWrite);
