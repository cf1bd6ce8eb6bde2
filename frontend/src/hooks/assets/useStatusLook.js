import { statusAt } from '@picket/core';
import { STATUS_LOOKS } from '../../constants/statuses';
import { useNow } from '../useNow';

/** An asset's status as `{ label, icon, tone }`. It turns Unknown on time without the server, so offline too. */
export const useStatusLook = (asset) => STATUS_LOOKS[useNow((now) => statusAt(asset, now))];
