import { useTags } from '../../context/OrgDataContext';
import { useExport } from '../../hooks/registers/useExports';
import { rollCallColumns } from '../../utils/exportColumns';
import { ActionButton } from '../ui';

export default function RollCallExport({ site, rollCall, tally }) {
  const tagsById = useTags(({ byId }) => byId);
  const { run, busy } = useExport(() => ({
    title: `Roll call ${site.name}`,
    columns: rollCallColumns(site, rollCall, tagsById),
    records: Object.entries(tally).flatMap(([result, assets]) =>
      assets.map((asset) => ({ ...asset, result })),
    ),
  }));
  return (
    <ActionButton label="Export" icon="share-outline" kind="tinted" size="small" busy={busy} onPress={run} />
  );
}
