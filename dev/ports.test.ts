import { getPorts, inferPorts, TEST_PORT_OFFSET } from './ports';

it('shares no port between the dev block, the test block and the next checkout', () => {
  const ports = [0, TEST_PORT_OFFSET, 100].flatMap(portOffset =>
    Object.values(getPorts(portOffset)),
  );

  expect(new Set(ports).size).toBe(ports.length);
});

it.each([
  ['preview', 15300],
  ['backoffice', 15301],
  ['metro', 8381],
] as const)('infers the port block from the %s port', (server, port) => {
  expect(inferPorts(server, port).firestore).toBe(15303);
});
