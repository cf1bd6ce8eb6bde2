import { assignColumn, checkRegisterFile, matchColumns, readRegister, RegisterError } from '@picket/core';
import { useState } from 'react';
import { useAdapters } from '../../context/RuntimeContext';
import { logIfUnexpected } from '../../utils/failures';

const UNREADABLE = 'The file could not be opened. If it is in a cloud folder, download it and try again.';

const opened = (name, register) => ({ name, register, columns: matchColumns(register) });

/** The register that the user picked, as `file`: its `name`, the `register` itself and its `columns`. */
export function useRegisterFile() {
  const { files } = useAdapters();
  const [file, setFile] = useState(null);
  const [refusal, setRefusal] = useState(null);
  const [reading, setReading] = useState(false);

  async function choose() {
    let picked;
    try {
      picked = await files.pick();
      if (!picked) return;
      setRefusal(null);
      checkRegisterFile(picked);
      setReading(true);
      setFile(opened(picked.name, readRegister(await picked.readBytes())));
    } catch (error) {
      const explained = error instanceof RegisterError;
      if (!explained) logIfUnexpected(error);
      setRefusal({ name: picked?.name ?? 'that file', message: explained ? error.message : UNREADABLE });
    } finally {
      setReading(false);
    }
  }

  return {
    file,
    refusal,
    reading,
    choose,
    close: () => setFile(null),
    assign: (index, field) => setFile({ ...file, columns: assignColumn(file.columns, index, field) }),
    setHasHeader: (hasHeader) => setFile(opened(file.name, { ...file.register, hasHeader })),
  };
}
