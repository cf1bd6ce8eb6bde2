import { noInputSchema, recordIdSchema, tagSchema } from '@picket/core';
import { deleteTag, listTagHolders } from '../services/tagDeletion.js';
import { saveTag } from '../services/tags.js';

export const tagRoutes = {
  saveTag: { access: 'manager', schema: tagSchema, run: saveTag },
  deleteTag: { access: 'manager', schema: recordIdSchema, run: deleteTag, options: { timeoutSeconds: 300 } },
  listTagHolders: { access: 'manager', schema: noInputSchema, run: listTagHolders },
};
