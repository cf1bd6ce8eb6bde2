export const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

export const sum = (values) => values.reduce((total, value) => total + value, 0);
