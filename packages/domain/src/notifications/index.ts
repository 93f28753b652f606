export * from './blockedWords';
export * from './push';
export * from './pushCallables';
export * from './reminder';
export * from './reminderPlan';
export * from './templates';
