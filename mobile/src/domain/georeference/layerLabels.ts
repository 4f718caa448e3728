import { identityKey } from '@/domain/library/keys';
import { freeName } from '@/domain/library/names';
import type { GeoPdfLayer } from '@/types/geoPdf';

export type LabelledLayer = GeoPdfLayer & { label: string };

/** Numbers layers of one name by their age, so that each keeps its label when another is brought to the top. */
export function withLabels(layers: GeoPdfLayer[]): LabelledLayer[] {
  const labelled = layers.map((layer) => ({ ...layer, label: layer.name }));
  const taken = new Set<string>();
  for (const layer of [...labelled].sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1))) {
    layer.label = freeName(layer.name, (name) => taken.has(identityKey(name)));
    taken.add(identityKey(layer.label));
  }
  return labelled;
}
