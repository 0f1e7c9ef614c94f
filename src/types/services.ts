import type {AudioBackend} from './audio';
import type {DeviceLocale} from './language';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The platform dependencies that an entry point passes to App. */
export interface Services {
  storage: KeyValueStorage;
  audio: AudioBackend;
  deviceLocale: DeviceLocale;
  createId(): string;
  createSeed(): string;
  getCurrentDate(): Date;
  setKeepAwake(isEnabled: boolean): void;
  /**
   * `listener` receives W3C key names ("7", "Enter") and returns whether it
   * handled the key. Returns the function that unsubscribes.
   */
  subscribeToHardwareKeys(listener: (keyName: string) => boolean): () => void;
}
