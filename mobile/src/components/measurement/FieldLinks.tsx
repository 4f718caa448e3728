import { lonNear } from '@field-mapping/contract/mercator';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import type { Bounds } from '@/types/geometry';
import type { NamedNode } from '@/types/library';

const middleOf = ({ north, south, east, west }: Bounds) => ({
  lat: (north + south) / 2,
  lon: lonNear((east + west) / 2),
});

/** The ground under a measurement, and the weather over it. */
export function FieldLinks({ id, name, bounds }: NamedNode & { bounds: Bounds | undefined }) {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        label="Elevation profile"
        look="outlineLight"
        onPress={() => navigation.navigate('Profile', { measurementId: id })}
      />
      <Button
        label="Conditions"
        look="outlineLight"
        disabled={!bounds}
        onPress={() => bounds && navigation.navigate('FieldConditions', { name, place: middleOf(bounds) })}
      />
    </ButtonRow>
  );
}
