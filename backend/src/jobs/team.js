import { signOutFormerMemberJob } from '../services/members.js';
import { eraseOrganizationJob } from '../services/organizationDeletion.js';
import { stripTagJob } from '../services/tagDeletion.js';

export const teamJobs = [eraseOrganizationJob, signOutFormerMemberJob, stripTagJob];
