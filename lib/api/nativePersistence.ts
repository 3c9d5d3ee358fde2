import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// The package's types describe its browser build, which lacks this function.
declare module 'firebase/auth' {
  function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export function createNativePersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}
