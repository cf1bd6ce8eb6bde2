import { planImport } from '@picket/core';
import { useMemo, useState } from 'react';
import ChooseFileStep from '../../components/registers/ChooseFileStep';
import ColumnsStep from '../../components/registers/ColumnsStep';
import PreviewStep from '../../components/registers/PreviewStep';
import ProgressStep from '../../components/registers/ProgressStep';
import ResultStep from '../../components/registers/ResultStep';
import { useImportRun } from '../../hooks/registers/useImportRun';
import { useRegisterFile } from '../../hooks/registers/useRegisterFile';

function PlannedImport({ file, draft, onChange }) {
  const plan = useMemo(() => planImport(draft.entries, draft), [draft]);
  const run = useImportRun(plan);
  if (run.phase === 'waiting') {
    return (
      <PreviewStep
        file={file}
        plan={plan}
        trustNames={draft.trustNames}
        onTrustNames={(trustNames) => onChange({ ...draft, trustNames })}
        onBack={() => onChange(null)}
        onImport={run.send}
      />
    );
  }
  if (run.phase === 'done') return <ResultStep file={file} plan={plan} refused={run.refused} />;
  return <ProgressStep file={file} total={plan.writes.length} run={run} />;
}

export default function ImportAssetsScreen() {
  const picker = useRegisterFile();
  // The rows, with the assets and tags as they were at the preview, so that the plan holds still.
  const [draft, setDraft] = useState(null);
  if (!picker.file) return <ChooseFileStep picker={picker} />;
  if (!draft) return <ColumnsStep picker={picker} onPreview={setDraft} />;
  return <PlannedImport file={picker.file} draft={draft} onChange={setDraft} />;
}
