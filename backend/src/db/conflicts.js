// Tracking reads outside transactions and commits with preconditions: locks time out when many phones
// hear the same assets.
import { setTimeout as pause } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';
import { refusal } from '../errors.js';

const ATTEMPTS = 20;
const PAUSE_STEP_MS = 15;
const CONFLICTS = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
];

/** Stages an update that holds only while the document is as it was read. */
export function stageIfUnchanged(batch, snapshot, fields) {
  batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
}

/**
 * Runs `work(batch, attempt)` until its batch commits without a conflict, and gives its last result.
 * `work` reads what it needs each time. Nothing is sent unless its result says `staged`.
 */
export async function commitOptimistically({ db, log }, work) {
  for (let attempt = 0; ; attempt += 1) {
    const batch = db.batch();
    const result = await work(batch, attempt);
    try {
      if (result.staged) await batch.commit();
      return result;
    } catch (error) {
      if (!CONFLICTS.includes(error.code)) throw error;
      if (attempt + 1 === ATTEMPTS) {
        log.warn('A commit kept meeting other changes', { attempts: ATTEMPTS, code: error.code });
        throw refusal('aborted', 'The server is busy. Try again');
      }
    }
    await pause(Math.random() * attempt * PAUSE_STEP_MS);
  }
}
