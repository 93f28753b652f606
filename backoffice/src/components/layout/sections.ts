import {
  mdiAccountGroupOutline,
  mdiClipboardCheckOutline,
  mdiHistory,
  mdiMessageTextOutline,
  mdiPackageVariantClosed,
  mdiStorefrontOutline,
  mdiTruckOutline,
} from '@mdi/js';
import type { QueueCounts } from '../../services/queueCount.service';

interface Section {
  path: string;
  label: string;
  iconPath: string;
  countKey?: keyof QueueCounts;
}

export const SECTIONS: Section[] = [
  {
    path: '/review',
    label: 'Review',
    iconPath: mdiClipboardCheckOutline,
    countKey: 'review',
  },
  {
    path: '/dispatch',
    label: 'Dispatch',
    iconPath: mdiTruckOutline,
    countKey: 'dispatch',
  },
  {
    path: '/messages',
    label: 'Messages',
    iconPath: mdiMessageTextOutline,
    countKey: 'unanswered',
  },
  {
    path: '/orders',
    label: 'All orders',
    iconPath: mdiPackageVariantClosed,
    countKey: 'failedRefunds',
  },
  { path: '/patients', label: 'Patients', iconPath: mdiAccountGroupOutline },
  { path: '/products', label: 'Products', iconPath: mdiStorefrontOutline },
  { path: '/audit', label: 'Audit log', iconPath: mdiHistory },
];
