import type { Integration } from '../../functions/src/integrations/signature';

export function getDevSigningSecret(integration: Integration): string {
  return `dev-${integration}-secret`;
}
