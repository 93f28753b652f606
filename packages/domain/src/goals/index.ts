export * from './afterMealWalk';
export * from './goalFormats';
export * from './goalProgress';
export * from './goals';
export * from './loggedMeals';
