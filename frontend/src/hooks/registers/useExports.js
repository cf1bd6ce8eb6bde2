import { writeCsv } from '@picket/core';
import { fetchMovements } from '../../api/registers';
import { useSites, useTags } from '../../context/OrgDataContext';
import { useAdapters } from '../../context/RuntimeContext';
import { useMember } from '../../context/SessionContext';
import { alertColumns, assetColumns, exportFileName, movementColumns } from '../../utils/exportColumns';
import { useAction } from '../useAction';

/**
 * `run(...args)` shares a CSV file. `describe(firebase, ...args)` gives its `{ title, columns, records }`.
 * Exports hold only records that this user could read, so they show nothing that the app would not.
 */
export function useExport(describe) {
  const { files } = useAdapters();
  return useAction(async (...args) => {
    const { title, columns, records } = await describe(...args);
    await files.share({ name: exportFileName(title, Date.now()), text: writeCsv(columns, records) });
  }, "Couldn't export, retry");
}

/** `run(assets)`. */
export function useExportAssets() {
  const lookups = { sitesById: useSites(({ byId }) => byId), tagsById: useTags(({ byId }) => byId) };
  return useExport((_, records) => ({
    title: 'Assets',
    columns: assetColumns(lookups, Date.now()),
    records,
  }));
}

/** `run(load)`, where `load(firebase)` fetches the alerts. */
export function useExportAlerts() {
  return useExport(async (firebase, load) => ({
    title: 'Alerts',
    columns: alertColumns(),
    records: await load(firebase),
  }));
}

/** `run(asset)` exports its whole history, not only the part on screen. */
export function useExportMovements() {
  const { orgId } = useMember();
  return useExport(async (firebase, asset) => ({
    title: `Movements of ${asset.name}`,
    columns: movementColumns(asset),
    records: await fetchMovements(firebase, orgId, asset.id),
  }));
}
