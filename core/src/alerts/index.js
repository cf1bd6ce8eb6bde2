export * from './folds.js';
export * from './links.js';
export * from './story.js';
