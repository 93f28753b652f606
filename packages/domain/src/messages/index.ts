export * from './messageBody';
export * from './messageCallables';
export * from './messageHistory';
export * from './thread';
