import { auditEventSchema } from '@sorrel/domain';
import type { AuditAction, AuditEvent, StaffMember } from '@sorrel/domain';
import type {
  CollectionReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import type { ServerDependencies } from '../dependencies';
import { getTypedCollection } from './collections';

export interface Actor {
  id: string | null;
  name: string;
}

export const PATIENT_ACTOR: Actor = { id: null, name: 'Patient' };
export const SYSTEM_ACTOR: Actor = { id: null, name: 'System' };
export const WEBSITE_ACTOR: Actor = { id: null, name: 'Website' };
export const CARRIER_ACTOR: Actor = { id: null, name: 'Carrier' };

export interface AuditEntry extends Partial<
  Omit<AuditEvent, 'id' | 'createdAt' | 'actorId' | 'actorName'>
> {
  action: AuditAction;
  actor: Actor;
}

export function toStaffActor({ userId, name }: StaffMember): Actor {
  return { id: userId, name };
}

export function getAuditEvents(
  firestore: Firestore,
): CollectionReference<AuditEvent> {
  return getTypedCollection(firestore, 'auditEvents', auditEventSchema);
}

/** Writes the event in the transaction that makes the change it describes. */
export function appendAuditEvent(
  { firestore, clock }: Pick<ServerDependencies, 'firestore' | 'clock'>,
  transaction: Transaction,
  entry: AuditEntry,
): void {
  const reference = getAuditEvents(firestore).doc();
  transaction.create(reference, {
    id: reference.id,
    action: entry.action,
    createdAt: clock.getNowMs(),
    actorId: entry.actor.id,
    actorName: entry.actor.name,
    userId: entry.userId ?? null,
    patientName: entry.patientName ?? null,
    orderId: entry.orderId ?? null,
    orderReference: entry.orderReference ?? null,
    detail: entry.detail ?? null,
    note: entry.note ?? null,
  });
}
