export const WEB_PORT = Number(process.env.E2E_PORT || 4700);
/** The login provider takes the port after this one. */
export const API_PORT = WEB_PORT + 1;

export const WEB_URL = `http://localhost:${WEB_PORT}`;
export const API_URL = `http://localhost:${API_PORT}`;
