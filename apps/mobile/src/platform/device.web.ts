import type * as Native from './device.ts';

export const shopUrl: typeof Native.shopUrl = () => window.location.origin;

// The browser holds the refresh token in an HttpOnly cookie, out of reach of scripts.
export const readRefreshToken: typeof Native.readRefreshToken = async () => undefined;
export const keepRefreshToken: typeof Native.keepRefreshToken = async () => undefined;
