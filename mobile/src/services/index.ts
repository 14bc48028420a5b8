/** What the app needs from the device. An entry point hands these in. */
import type { ComponentType } from 'react';
import type { BillingService } from './billing';
import type { PinMapProps } from './map';
import type { PushService } from './push';

export interface SecretStore {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface CalendarEntry {
  title: string;
  startDate: Date;
  endDate: Date;
  location?: string;
  notes?: string;
}

export interface TextFile {
  name: string;
  mediaType: string;
  content: string;
}

export interface Services {
  apiUrl: string;
  secrets: SecretStore;
  push: PushService;
  PinMap: ComponentType<PinMapProps>;
  /** Absent from a build that cannot make purchases. */
  billing?: BillingService;
  /** Reports whether the device has a network, now and at each change. Gives a way to stop. */
  watchNetwork: (listener: (connected: boolean) => void) => () => void;
  /** Turns a local JPEG into what `FormData` takes on this platform. */
  toUpload: (uri: string) => Promise<Blob>;
  addToCalendar: (entry: CalendarEntry) => Promise<void>;
  shareText: (message: string) => Promise<void>;
  shareFile: (file: TextFile) => Promise<void>;
  /** Absent where sharing leaves no copy behind. */
  wipeSharedFiles?: () => void;
  reportCrash: (error: unknown) => void;
}
