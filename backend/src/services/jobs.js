import { MINUTE_MS } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { orgRefsAbove } from '../db/refs.js';

const RESUME_AFTER_MS = 2 * MINUTE_MS;
const RESUMED_PER_RUN = 50;

async function complete(ctx, ref, job, input) {
  await job.run(ctx, input);
  await ref.delete();
}

/**
 * Records follow-up work that is too large for one commit, in the commit that makes it necessary.
 * A job is `{ name, run(ctx, input) }`, and `run` is safe to repeat. Await the returned function after
 * the commit; if that is cut short, the schedule finishes the job.
 */
export function stageJob(ctx, writer, job, input) {
  const ref = ctx.org.jobs.doc();
  writer.create(ref, { name: job.name, input, resumeAt: Timestamp.fromMillis(ctx.now + RESUME_AFTER_MS) });
  return () => complete(ctx, ref, job, input);
}

export async function resumeJobs(ctx, jobs) {
  const overdue = await ctx.db
    .collectionGroup('jobs')
    .where('resumeAt', '<=', Timestamp.fromMillis(ctx.now))
    .limit(RESUMED_PER_RUN)
    .get();
  for (const record of overdue.docs) {
    const { name, input } = record.data();
    const job = jobs.find((candidate) => candidate.name === name);
    const org = orgRefsAbove(record.ref);
    try {
      // Moved to the back first, so that a job which keeps failing cannot starve the others.
      await record.ref.update({ resumeAt: Timestamp.fromMillis(ctx.now + RESUME_AFTER_MS) });
      await complete({ ...ctx, org }, record.ref, job, input);
    } catch (error) {
      ctx.log.error('A job failed and will run again', { orgId: org.id, job: name, error: error.message });
    }
  }
}
