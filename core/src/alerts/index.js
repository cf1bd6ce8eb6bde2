export * from './links.js';
export * from './story.js';
