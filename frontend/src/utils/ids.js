import { v4 } from 'uuid';

/** Hermes has no crypto of its own, so the random bytes come from the device adapter. */
export const newId = (device) => v4({ random: device.randomBytes(16) });
