export { fixProblem } from './fixes.js';
export { statusAt, UNTRACKED } from './status.js';
