import { FUNCTIONS_REGION } from '@sorrel/domain';
import { EMULATOR_PROJECT_ID } from './emulatorProject';
import { getLoopbackUrl, type Ports } from './ports';

export function getFunctionUrl(ports: Ports, functionName: string): string {
  const origin = getLoopbackUrl(ports.functions);
  return `${origin}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}
