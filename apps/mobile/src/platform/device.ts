import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'refresh-token';

/** In development, Metro passes the shop's calls on. */
export const shopUrl = (): string =>
  process.env.EXPO_PUBLIC_SHOP_URL ?? `http://${Constants.expoConfig?.hostUri}`;

export async function readRefreshToken(): Promise<string | undefined> {
  return (await SecureStore.getItemAsync(TOKEN_KEY)) ?? undefined;
}

export function keepRefreshToken(token: string | undefined): Promise<void> {
  return token ? SecureStore.setItemAsync(TOKEN_KEY, token) : SecureStore.deleteItemAsync(TOKEN_KEY);
}
