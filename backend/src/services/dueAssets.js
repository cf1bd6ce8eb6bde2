import { groupBy } from '@picket/core';
import { pagesOf } from '../db/pages.js';
import { orgRefs } from '../db/refs.js';

/**
 * Runs a schedule's `work(ctx, assets)` on the assets that a collection group query finds, an organization
 * at a time. One that fails does not hold up the others, and the next run finds its assets again.
 */
export async function forDueAssets(ctx, query, work) {
  for await (const page of pagesOf(query)) {
    const byOrganization = groupBy(page, ({ ref }) => ref.parent.parent.id);
    await Promise.all(
      [...byOrganization].map(async ([orgId, assets]) => {
        try {
          await work({ ...ctx, org: orgRefs(ctx.db, orgId) }, assets);
        } catch (error) {
          ctx.log.error('Scheduled work failed and will run again', {
            orgId,
            work: work.name,
            error: error.message,
          });
        }
      }),
    );
  }
}
