const UINT16_FORMAT_FLAG = 0b001;
const CONTACT_DETECTED_FLAG = 0b010;
const CONTACT_SUPPORTED_FLAG = 0b100;

/**
 * Returns the heart rate in a Bluetooth Heart Rate Measurement (characteristic 2A37), 0 if the
 * monitor reports no skin contact, or null if `bytes` is too short.
 */
export function parseHeartRateMeasurement(bytes: Uint8Array): number | null {
  const [flags, lowByte, nextByte] = bytes;
  if (flags === undefined || lowByte === undefined) return null;

  const highByte = flags & UINT16_FORMAT_FLAG ? nextByte : 0;
  if (highByte === undefined) return null;

  // A Polar H10 can clear both contact flags while it is worn.
  const hasLostContact = flags & CONTACT_SUPPORTED_FLAG && !(flags & CONTACT_DETECTED_FLAG);
  return hasLostContact ? 0 : highByte * 256 + lowByte;
}
