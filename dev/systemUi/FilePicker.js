import { SAMPLE_REGISTER } from '../demo/sampleRegister.js';
import SystemSheet from './SystemSheet.js';

function browse(onChosen) {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  input.onchange = async () => {
    const [file] = input.files;
    onChosen({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) });
  };
  input.click();
}

export default function FilePicker({ phone }) {
  const choices = [
    { label: SAMPLE_REGISTER.name, run: () => phone.chooseFile(SAMPLE_REGISTER) },
    { label: 'From this computer…', run: () => browse(phone.chooseFile) },
    { label: 'Cancel', run: () => phone.chooseFile(null) },
  ];
  return <SystemSheet icon="folder-open" title="Choose a file" choices={choices} />;
}
