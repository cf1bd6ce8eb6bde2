export { indexByBeacon } from './assetsByBeacon.js';
export { assignColumn, columnsProblem, REGISTER_FIELDS } from './columns.js';
export { writeCsv } from './csv.js';
export { readEntries } from './entries.js';
export { registerColumns } from './exportColumns.js';
export { heldBeacon } from './heldBeacon.js';
export { beaconTakenReason, planImport } from './importPlan.js';
export { assetRowsOf, checkRegisterFile, matchColumns, readRegister, RegisterError } from './register.js';
