export const SERVER_PORT = Number(process.env.E2E_PORT ?? 8200);
export const RECALL_OUTAGE_SERVER_PORT = SERVER_PORT + 1;
export const APP_PORT = SERVER_PORT + 2;
export const PRIVACY_SERVER_PORT = SERVER_PORT + 3;
