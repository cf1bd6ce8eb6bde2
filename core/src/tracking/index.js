export { fixProblem } from './fixes.js';
export { followUp, nextFollowUpAt } from './followUps.js';
export { statusAt, UNTRACKED } from './status.js';
export { STORE_EVERY_MS, track } from './track.js';
export { screenUpload } from './uploads.js';
