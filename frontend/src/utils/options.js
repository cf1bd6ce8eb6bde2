/** Named records as a picker's options. */
export const optionsOf = (records) => records.map(({ id, name }) => ({ value: id, label: name }));
