export const DEVICE_PLATFORMS = ['ios', 'android', 'web'] as const;

/** What a new order can ring with. Every sound is named as its file in assets/sounds. */
export const ALARM_SOUNDS = ['alarm_bell', 'alarm_marimba', 'alarm_pulse'] as const;
export const SOUNDS = [...ALARM_SOUNDS, 'arrival', 'chime'] as const;

export type AlarmSound = (typeof ALARM_SOUNDS)[number];
export type SoundName = (typeof SOUNDS)[number];

export const DEFAULT_ALARM: AlarmSound = 'alarm_bell';

/** A phone, tablet or browser that gets the pushes of every store that its user belongs to. */
export interface Device {
  id: string;
  userId: string;
  token: string;
  platform: (typeof DEVICE_PLATFORMS)[number];
  name: string;
  sound: AlarmSound;
  /** When it was last seen: a running app saves its token again every few minutes. */
  updatedAt: string;
}

/** A device as the owner sees it, with how far the last test of the alarm came. */
export interface DeviceStatus extends Pick<Device, 'id' | 'platform' | 'name' | 'updatedAt'> {
  memberName: string;
  testedAt: string | null;
  /** When the push service took the test. */
  sentAt: string | null;
  heardAt: string | null;
}

export interface DeviceList {
  data: DeviceStatus[];
  next: null;
  /** Members whom no push can reach. */
  membersWithoutDevice: string[];
}
