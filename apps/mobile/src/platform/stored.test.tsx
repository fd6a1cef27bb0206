import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStored } from './stored.ts';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test.each([
  ['an earlier version is migrated', '{"version":0,"state":{"count":2}}', 2],
  ['the present version is kept', '{"version":1,"state":{"units":3}}', 3],
  ['a wrong shape gives way', '{"version":1,"state":{"units":"x"}}', 0],
  ['a damaged entry gives way', '{"vers', 0],
])('%s', async (name, entry, units) => {
  await AsyncStorage.setItem(name, entry);
  const store = createStored(name, z.object({ units: z.int() }), { units: 0 }, [
    ({ count }) => ({ units: count }),
  ]);
  await store.loaded;
  expect(store.getState()).toEqual({ units });
});
