type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt, if the system still allows one. */
  request(): Promise<PermissionStatus>;
}

export interface Credentials {
  token: string;
  userId: string;
}

export interface TokenStore {
  load(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  /** Removes the credentials, and keeps the pending revocations. */
  clear(): Promise<void>;
  /** Returns the auth tokens that were signed out while the server was unreachable. */
  loadPendingRevocations(): Promise<string[]>;
  savePendingRevocations(tokens: string[]): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationProvider {
  permission: Permission;
  /** Rejects when the phone has no position, for example with location services switched off. */
  getPosition(): Promise<Coordinates>;
}

export interface NetworkStatus {
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface PushOptions {
  title: string;
  /** The deep link path that a tap opens. */
  path: string;
}

export interface PushGateway {
  permission: Permission;
  /** Returns the system's push token, or null if this build has none. */
  getToken(): Promise<string | null>;
  /** Associates the push token with the signed-in user. */
  register(token: string): Promise<void>;
  /** Presents a system notification. */
  send(userId: string, kind: string, body: string, options?: PushOptions): Promise<void>;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** The deep link path that a tap opens. */
  path: string;
  triggerAt: Date;
}

export interface ReminderScheduler {
  /** Makes `reminders` the only scheduled reminders of `group`. */
  replaceGroup(group: string, reminders: Reminder[]): Promise<void>;
  /** Removes every scheduled and presented notification. */
  clear(): Promise<void>;
}

export interface LiveStatusContent {
  label: string;
  headline: string;
  detail: string;
  /** The deep link path that a tap opens. */
  path: string;
  /** The estimated turn, in epoch milliseconds on the phone's clock. */
  turnAt: number | null;
  /** When the content should no longer be trusted, on the same clock. */
  staleAt: number;
}

/** The system's at-a-glance view of the user's position in a queue. */
export interface LiveStatus {
  /** Starts the live status, or updates the one that is showing. */
  show(content: LiveStatusContent): Promise<void>;
  hide(): Promise<void>;
}

export interface CalendarEvent {
  title: string;
  /** RFC 3339. */
  start: string;
  /** RFC 3339. */
  end: string;
  location: string;
}

export interface Calendar {
  /** Opens the system's event form. Resolves to true if the system reports that it was saved. */
  addEvent(event: CalendarEvent): Promise<boolean>;
}

/** Deep links that open the app, from another app or from a tapped notification. */
export interface LinkSource {
  /** Returns the URL that opens the deep link `path` in this app. */
  createUrl(path: string): string;
  getLaunchUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface Destination extends Coordinates {
  name: string;
}

export interface SystemApps {
  openDirections(destination: Destination): Promise<void>;
  openSettings(): Promise<void>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
}

export interface PhotoPicker {
  /** Opens the system's photo picker. Resolves to the file's bytes, or to null if cancelled. */
  pickPhoto(): Promise<ArrayBuffer | null>;
}

/** Everything that the app needs from the phone. Each entry point hands in one implementation. */
export interface Services {
  apiBaseUrl: string;
  tokenStore: TokenStore;
  location: LocationProvider;
  networkStatus: NetworkStatus;
  pushGateway: PushGateway;
  reminderScheduler: ReminderScheduler;
  liveStatus: LiveStatus;
  calendar: Calendar;
  photoPicker: PhotoPicker;
  linkSource: LinkSource;
  systemApps: SystemApps;
  shareSheet: ShareSheet;
}
