export const PROJECT_ID = 'demo-picket';
export const HOST = '127.0.0.1';

const DEFAULT_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2525,
  pushGateway: 8088,
  inbox: 8025,
  // The Firebase CLI opens these for itself.
  hub: 4400,
  logging: 4502,
  firestoreSocket: 9150,
  eventarc: 9293,
  tasks: 9494,
  // Nothing listens here: Google's libraries are sent to it instead of a cloud metadata server.
  metadata: 9010,
};

/** Shifting every port lets several copies run side by side. */
export function portsAt(offset) {
  return Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + Number(offset ?? 0)]),
  );
}
