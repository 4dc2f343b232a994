import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueAdapter } from "@/types/adapters/system";

export const keyValueAdapter: KeyValueAdapter = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
};
