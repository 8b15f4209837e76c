import { deviceState } from "./device-state";

export const getItemAsync = jest.fn(
  async (key: string) => deviceState.secureStorage.get(key) ?? null,
);

export const setItemAsync = jest.fn(async (key: string, value: string) => {
  deviceState.secureStorage.set(key, value);
});

export const deleteItemAsync = jest.fn(async (key: string) => {
  deviceState.secureStorage.delete(key);
});
