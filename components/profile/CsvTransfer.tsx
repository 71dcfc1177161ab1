export function CsvTransfer(): null {
  return null;
}
