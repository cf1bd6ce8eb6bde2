import { HOST, portsAt } from '../ports.js';

/** The page's own port tells how far every port is shifted. */
export const ports = portsAt(Number(window.location.port) - portsAt(0).app);

export const originOf = (name) => `http://${HOST}:${ports[name]}`;
