import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBackground } from './background';
import { createConnectivity } from './connectivity';
import { createDevice } from './device';
import { files } from './files';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { createLinks } from './links';
import { location } from './location';
import { createPermissions } from './permissions';
import { createPushChannel } from './push';
import { createRadio, createRadioDriver } from './radio';
import { secrets } from './secrets';
import { sharing } from './sharing';

/** The phone's own hardware and services, all but the map. docs/architecture.md gives the interfaces. */
export function createAdapters() {
  const radioDriver = createRadioDriver();
  return {
    background: createBackground(),
    connectivity: createConnectivity(),
    device: createDevice(),
    files,
    haptics,
    lifecycle,
    links: createLinks(),
    location,
    permissions: createPermissions(radioDriver, AsyncStorage),
    push: createPushChannel(),
    radio: createRadio(radioDriver),
    secrets,
    sharing,
    storage: AsyncStorage,
  };
}
