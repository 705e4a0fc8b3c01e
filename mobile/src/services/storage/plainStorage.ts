import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './KeyValueStorage';

/** Unencrypted. On Android it holds 6 MB in total and cannot read a value over about 2 MB. */
export const plainStorage: KeyValueStorage = AsyncStorage;
