/** The emulator collection through which fake pushes reach a running app. */
export const FAKE_PUSH_QUEUE_PATH = 'fakePushMessages';
