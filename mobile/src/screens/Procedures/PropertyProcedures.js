export function PropertyProcedures() {
  return null;
}
