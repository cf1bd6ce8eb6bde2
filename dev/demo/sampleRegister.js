/** A file to try the import on. Its assets have no beacons, and there are as many spare ones in the yard. */
export const SAMPLE_REGISTER = {
  name: 'New equipment.csv',
  text: `Name,Serial number,Tags,Notes
Post hole auger,PL-482113,Plant,"Two-person, with 8 in and 12 in bits"
Moisture meter,SU-730562,Survey,
Track saw,PO-915047,Power tools,Rails are in the long bag
`,
};
