import { deliverNewEntry, DELIVERY_OPTIONS } from '../delivery/outbox.js';

/** Every trigger: `{ created, run }` by name, where `created` is the path of the documents that fire it. */
export const triggers = {
  deliverNotice: {
    created: 'orgs/{orgId}/outbox/{entryId}',
    sends: true,
    urgent: true,
    options: DELIVERY_OPTIONS,
    run: (ctx, entry) => deliverNewEntry(ctx, entry.ref),
  },
};
