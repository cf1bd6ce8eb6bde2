import { organizationDeletionSchema } from '@picket/core';
import { deleteOrganization } from '../services/organizationDeletion.js';

export const organizationRoutes = {
  deleteOrganization: {
    access: 'admin',
    schema: organizationDeletionSchema,
    run: deleteOrganization,
    options: { timeoutSeconds: 540 },
  },
};
