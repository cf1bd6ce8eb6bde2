const refusesSightings = (error) => error.code === 'invalid-argument' && error.field?.startsWith('sightings');

/** The answers to a batch. One that is refused whole is halved until the sighting at fault stands alone. */
async function deliver(sightings, send) {
  try {
    return [await send(sightings)];
  } catch (error) {
    if (!refusesSightings(error)) throw error;
    if (sightings.length === 1)
      return [{ accepted: 0, rejected: [{ id: sightings[0].id, reason: 'refused' }] }];
    const middle = Math.ceil(sightings.length / 2);
    const older = await deliver(sightings.slice(0, middle), send);
    return [...older, ...(await deliver(sightings.slice(middle), send))];
  }
}

/**
 * Empties a queue through `send`, oldest first and one batch at a time, and gives each of the server's
 * answers to `onAnswer`. A failure is thrown, and its batch stays queued.
 */
export async function drainQueue(queue, { send, onAnswer }) {
  for (let batch = await queue.nextBatch(); batch.length > 0; batch = await queue.nextBatch()) {
    const answers = await deliver(batch, send);
    await queue.settleBatch();
    for (const answer of answers) onAnswer?.(answer);
  }
}
