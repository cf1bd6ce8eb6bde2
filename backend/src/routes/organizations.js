import { organizationDeletionSchema, organizationSchema } from '@picket/core';
import { deleteOrganization } from '../services/organizationDeletion.js';
import { saveOrganization } from '../services/organizations.js';

// Both may go through every asset.
const options = { timeoutSeconds: 540 };

export const organizationRoutes = {
  saveOrganization: { access: 'admin', schema: organizationSchema, run: saveOrganization, options },
  deleteOrganization: {
    access: 'admin',
    schema: organizationDeletionSchema,
    run: deleteOrganization,
    options,
  },
};
