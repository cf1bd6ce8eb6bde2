import { organizationDeletionSchema, organizationSchema } from '@picket/core';
import { deleteOrganization } from '../services/organizationDeletion.js';
import { saveOrganization } from '../services/organizations.js';

export const organizationRoutes = {
  saveOrganization: { access: 'admin', schema: organizationSchema, run: saveOrganization },
  deleteOrganization: {
    access: 'admin',
    schema: organizationDeletionSchema,
    run: deleteOrganization,
    options: { timeoutSeconds: 540 },
  },
};
