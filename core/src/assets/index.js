export * from './edits.js';
export * from './filters.js';
export * from './idRanges.js';
export * from './movements.js';
export * from './order.js';
export * from './whereabouts.js';
