import * as v from 'valibot';

/** All the data that a push carries: no message body, product name or id. */
export const pushDataSchema = v.object({
  type: v.picklist([
    'messageReceived',
    'orderUpdated',
    'orderDispatched',
    'orderDelivered',
  ]),
});

export type PushType = v.InferOutput<typeof pushDataSchema>['type'];
