import * as yup from 'yup';

export const CARRIERS = ['royal_mail', 'dpd', 'evri'] as const;
export type Carrier = (typeof CARRIERS)[number];

export const CARRIER_LABELS: Record<Carrier, string> = {
  royal_mail: 'Royal Mail',
  dpd: 'DPD',
  evri: 'Evri',
};

const TRACKING_PATTERNS: Record<Carrier, RegExp> = {
  royal_mail: /^[A-Z]{2}\d{9}GB$/,
  dpd: /^\d{14}[A-Z\d]?$/,
  evri: /^[A-Z\d]{16}$/,
};

const TRACKING_URL_PREFIXES: Record<Carrier, string> = {
  royal_mail: 'https://www.royalmail.com/track-your-item#/tracking-results/',
  dpd: 'https://track.dpd.co.uk/search?reference=',
  evri: 'https://www.evri.com/track/parcel/',
};

export function normalizeTrackingNumber(text: string): string | null {
  const trackingNumber = text.replace(/[\s-]/g, '').toUpperCase();
  return /^[A-Z\d]{6,40}$/.test(trackingNumber) ? trackingNumber : null;
}

export const trackingNumberInputSchema = yup
  .string()
  .trim()
  .transform(
    (text: string | null) => normalizeTrackingNumber(text ?? '') ?? text,
  )
  .required('Enter the tracking number')
  .test({
    name: 'tracking-number',
    message: 'A tracking number has 6 to 40 letters and digits',
    test: text => !text || normalizeTrackingNumber(text) !== null,
  });

/** trackingNumber must be normalized. */
export function isKnownTrackingFormat(
  carrier: Carrier,
  trackingNumber: string,
): boolean {
  return TRACKING_PATTERNS[carrier].test(trackingNumber);
}

/** Groups a Royal Mail number as its label does: "RB 1234 5678 5GB". */
export function formatTrackingNumber(trackingNumber: string): string {
  return trackingNumber.replace(
    /^([A-Z]{2})(\d{4})(\d{4})(\dGB)$/,
    '$1 $2 $3 $4',
  );
}

export function getTrackingUrl(
  carrier: Carrier,
  trackingNumber: string,
): string {
  return TRACKING_URL_PREFIXES[carrier] + trackingNumber;
}
