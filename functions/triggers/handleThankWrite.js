import { countThank } from '../counters/countThank.js';
import { notifyThank } from '../notifications/notifyThank.js';
import { combineHandlers } from '../runtime/events.js';

export const handleThankWrite = combineHandlers(countThank, notifyThank);
