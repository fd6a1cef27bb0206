export { systemClock, type Clock } from './platform/clock.ts';
export { Refusal, SetupError } from './platform/errors.ts';
export { API_DOCS_PATH } from './platform/http/openapi.ts';
export type { WebApp } from './platform/http/web-apps.ts';
export { readSettings, userFolders, type Settings } from './platform/settings.ts';
export { openShop, serveShop, type RunningShop, type ServeOptions, type Shop } from './shop.ts';
