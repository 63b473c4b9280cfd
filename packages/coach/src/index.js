export { findUrgentReply, isUrgentReply } from './urgentReplies.js';
