import type { ComponentType } from 'react';
import type { Preview } from '../preview';
import { BarcodeControl } from './BarcodeControl';
import { BiometricsControl } from './BiometricsControl';
import { ClockControl } from './ClockControl';
import { HealthControl } from './HealthControl';
import { InboxControl } from './InboxControl';
import { LifecycleControl } from './LifecycleControl';
import { NetworkControl } from './NetworkControl';
import { PermissionsControl } from './PermissionsControl';
import { PushControl } from './PushControl';
import { RemindersControl } from './RemindersControl';
import { TestLoginsControl } from './TestLoginsControl';
import { ThemeControl } from './ThemeControl';

/** The cards beside the phone frame, in display order. */
export const CONTROLS: ComponentType<Preview>[] = [
  TestLoginsControl,
  InboxControl,
  PushControl,
  NetworkControl,
  ThemeControl,
  LifecycleControl,
  ClockControl,
  BarcodeControl,
  PermissionsControl,
  HealthControl,
  BiometricsControl,
  RemindersControl,
];
