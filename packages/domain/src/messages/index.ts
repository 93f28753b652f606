export * from './messageBody';
export * from './messageCallables';
export * from './thread';
