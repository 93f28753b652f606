export * from './credentials';
export * from './signInCode';
export * from './signInCodeCallables';
