import type { HealthStatus } from '../../storage/device/healthCache';

interface HealthPromptText {
  title: string;
  message: string;
}

/** Explains why steps are unavailable. "connected" means that only weight was granted. */
export function getHealthPromptText(
  status: HealthStatus,
  storeName: string,
): HealthPromptText {
  switch (status) {
    case 'loading':
    case 'disconnected':
      return {
        title: `Connect ${storeName}`,
        message:
          'See your steps here and fill in your weight automatically. Steps stay on this phone.',
      };
    case 'denied':
      return {
        title: 'No access yet',
        message: `${storeName} isn't sharing anything with Sorrel. Allow Steps and Weight there, then come back.`,
      };
    case 'revoked':
      return {
        title: 'Access was turned off',
        message: `${storeName} has stopped sharing with Sorrel. Allow Steps and Weight there to carry on.`,
      };
    case 'connected':
      return {
        title: "Steps aren't shared",
        message: `${storeName} is sharing your weight but not your steps. Allow Steps there to see them.`,
      };
    case 'notInstalled':
      return {
        title: `${storeName} is needed`,
        message: `Install or update ${storeName}, then come back to connect your steps and weight.`,
      };
    case 'unsupported':
      return {
        title: "Steps aren't available",
        message: `This phone doesn't support ${storeName}. You can still add weigh-ins yourself.`,
      };
  }
}
