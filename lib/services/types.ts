import type { ComponentType } from 'react';
import type { ColorSchemeName } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';

import type { Firebase } from '../api/firebase';
import type { MediaStore } from '../media/mediaStore';
import type { LiveCamera } from '../studio/liveCamera';
import type { TourWebViewProps } from '../studio/tourMessages';

export type NetworkStore = StoreApi<{ isOnline: boolean }>;

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceFiles {
  /** Moves a picked or recorded file out of the cache, which the system may clear, and returns its lasting address. */
  keepFile(temporaryUri: string, extension: string): Promise<{ uri: string; sizeBytes: number }>;
  /** Returns the current address of a kept file, which changes when iOS updates the app. Other addresses are unchanged. */
  resolveUri(uri: string): string;
  removeFile(uri: string): Promise<void>;
  /** Reads a device file or an https URL. */
  readBase64(uri: string): Promise<string>;
  /** Returns the address of a cache file for the share sheet. */
  writeTemporaryFile(fileName: string, content: string | Uint8Array<ArrayBuffer>): Promise<string>;
}

/** `undetermined`: the system prompt can still be shown. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  url: string;
  at: number;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns null on a phone without a push service. */
  getDeviceToken(): Promise<string | null>;
  /** Invalidates the token on the device and clears the delivered notifications. */
  revokeDeviceToken(): Promise<void>;
  /** Replaces every scheduled local notification. */
  setReminders(reminders: Reminder[]): Promise<void>;
  /** Reports the route of each tapped notification, including the one that launched the app. */
  watchOpenedUrl(onOpen: (url: string) => void): () => void;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface PinMapProps {
  /** GCJ-02 coordinates. */
  pin: Coordinates;
  /** When set, the map is interactive, and the agent moves the pin by dragging it or by tapping the map. */
  onPinChange?: (pin: Coordinates) => void;
}

/** Shows the platform's picker while it is mounted. Times are picked in Asia/Shanghai. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  valueMs: number;
  minimumMs?: number;
  onConfirm: (valueMs: number) => void;
  onCancel: () => void;
}

export interface VideoSample {
  durationSec: number;
  /** One temporary JPEG file per requested position. */
  frameUris: string[];
}

/** What an entry point hands in: the backend, and every native module that exists only on a phone. */
export interface Services {
  firebase: Firebase;
  mediaStore: MediaStore;
  network: NetworkStore;
  secureStore: SecureStore;
  deviceFiles: DeviceFiles;
  notifications: Notifications;
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  /** Sets the theme of what the system draws: dialogs, pickers, the share sheet and Android's navigation bar. */
  setColorScheme: (scheme: ColorSchemeName) => void;
  /** Fills its parent. */
  PinMap: ComponentType<PinMapProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Runs the viewer page of a VR tour, and fills its parent. */
  TourWebView: ComponentType<TourWebViewProps>;
  /** Reads a video on the device. `positions` are fractions of its duration. */
  sampleVideo: (uri: string, positions: number[]) => Promise<VideoSample>;
  openLiveCamera: () => Promise<LiveCamera>;
}
