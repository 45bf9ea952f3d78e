export const API_PORT = Number(process.env.API_PORT ?? 8000);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
export const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
