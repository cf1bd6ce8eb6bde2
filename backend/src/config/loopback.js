/** Traffic to these hosts never leaves the machine, so it alone may go without TLS. */
export const isLoopback = (host) => /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);
