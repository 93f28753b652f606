import type { HapticEffect, Haptics } from '../../src/platform/haptics';

export class FakeHaptics implements Haptics {
  readonly playedEffects: HapticEffect[] = [];

  playEffect(effect: HapticEffect): void {
    this.playedEffects.push(effect);
  }
}
