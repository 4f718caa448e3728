/** Plain ASCII, which every share target accepts: "São João 2" gives "Sao-Joao-2.kml". */
export function kmlFileName(name: string): string {
  const unaccented = name.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  const stem = (unaccented.match(/[A-Za-z0-9]+/g) ?? []).join('-').slice(0, 80);
  return `${stem || 'field-mapping'}.kml`;
}
