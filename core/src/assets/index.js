export * from './edits.js';
