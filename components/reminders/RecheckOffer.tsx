export function RecheckOffer(): null {
  return null;
}
