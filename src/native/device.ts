import type { Settings } from '@/config/settings';
import type { Camera, Viewport } from '@/lib/mapGeometry';
import type { Day, ListingType, Point } from '@lorg/contract';
import type { AxiosInstance } from 'axios';
import type { ComponentType, ReactNode } from 'react';

/** Everything that the app asks of the phone. Each entry point hands one in. */
export interface Device {
  settings: Settings;
  http: AxiosInstance;
  map: MapParts;
  position: PositionSource;
  watchConnection: (onChange: (isOnline: boolean) => void) => () => void;
  preferences: TextStore;
  cache: TextStore;
  secrets: TextStore;
  photos: PhotoTools;
  DayPicker: ComponentType<DayPickerProps>;
  dialler: Dialler;
  share: (message: string) => Promise<void>;
  openSettings: (page: SettingsPage) => Promise<void>;
}

export type SettingsPage = 'app' | 'location';

export interface MapParts {
  Canvas: ComponentType<CanvasProps>;
  Pin: ComponentType<PinProps>;
  Bubble: ComponentType<BubbleProps>;
}

export type TouchPhase = 'down' | 'moved' | 'up';

export interface CanvasProps {
  /** The map moves there whenever this is a new object. */
  camera: Camera;
  /** Keeps the provider's logo and legal link above whatever floats at the bottom. */
  bottomInset: number;
  showsUser: boolean;
  onPress: (point: Point) => void;
  onTouch?: (phase: TouchPhase) => void;
  onViewportChange?: (viewport: Viewport) => void;
  children: ReactNode;
}

export interface PinProps extends Point {
  type: ListingType;
  onPress?: () => void;
  /** Makes the pin draggable. */
  onDragEnd?: (point: Point) => void;
}

export interface BubbleProps extends Point {
  size: number;
  label: string;
  onPress: () => void;
  children: ReactNode;
}

export interface Fix extends Point {
  accuracyMetres: number | null;
}

export type Accuracy = 'balanced' | 'high';
export type PositionRefusal = 'denied' | 'switchedOff';
export type PositionAccess = PositionRefusal | 'gpsOnly' | 'ready';

export interface PositionSource {
  access(options: { mayAsk: boolean }): Promise<PositionAccess>;
  lastFix(maxAgeMs: number): Promise<Fix | null>;
  /** Resolves with the function that stops the watch. */
  watch(accuracy: Accuracy, onFix: (fix: Fix) => void): Promise<() => void>;
}

export interface TextStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

export type PhotoOrigin = 'camera' | 'library';
export type PickOutcome = { uri: string } | 'cancelled' | 'denied';
export type OneSide = { width: number } | { height: number };

export interface PhotoTools {
  pick(origin: PhotoOrigin): Promise<PickOutcome>;
  /** The photo that was being picked when Android ended the app. */
  recoverPick(): Promise<PickOutcome>;
  measure(uri: string): Promise<{ width: number; height: number }>;
  /** Resolves with the address of the new file. */
  saveAsJpeg(uri: string, size: OneSide): Promise<string>;
  appendToForm(form: FormData, name: string, uri: string): Promise<void>;
}

export interface DayPickerProps {
  label: string;
  value: Day;
  earliest: Day;
  latest: Day;
  onChange: (day: Day) => void;
}

export interface Dialler {
  hasTelephony(): Promise<boolean>;
  call(number: string): Promise<'opened' | 'failed'>;
  text(number: string, body: string): Promise<'opened' | 'failed'>;
}
