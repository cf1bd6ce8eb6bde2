import { stripTagJob } from '../services/tagDeletion.js';

export const teamJobs = [stripTagJob];
