// The rules for an area unit that the user names, for the form and for what is stored.
import { z } from 'zod';
import { cleanName } from './library/names';
import { readArea } from './typedFigures';
import { formatNumber, isCustom, type AreaUnit } from './units';

/** Short enough to follow a figure on the map. */
const MOST_LETTERS = 16;
const [LEAST_M2, MOST_M2] = [0.01, 1e8];
const SQUARE_METRES = { system: 'metric', area: { name: 'm²', sizeM2: 1 } } as const;

export const areaUnitSchema = z.object({
  name: z.string().min(1).max(MOST_LETTERS),
  sizeM2: z.number().min(LEAST_M2).max(MOST_M2),
});

/** The unit as typed, or what is wrong with each field. */
export function readAreaUnit(
  typedName: string,
  typedSize: string,
): { unit: AreaUnit | null; nameProblem: string | null; sizeProblem: string | null } {
  const unit = { name: cleanName(typedName), sizeM2: Number(readArea(typedSize, SQUARE_METRES)?.toFixed(6)) };
  const { name, sizeM2 } = areaUnitSchema.shape;
  let nameProblem = name.safeParse(unit.name).success ? null : `Enter a name of 1 to ${MOST_LETTERS} characters`;
  if (!isCustom({ ...unit, name: unit.name.toLowerCase() })) nameProblem = 'Hectares and acres have that name';
  const sizeProblem = sizeM2.safeParse(unit.sizeM2).success
    ? null
    : `Enter a number from ${formatNumber(LEAST_M2, 2)} to ${formatNumber(MOST_M2)}`;
  return { unit: nameProblem || sizeProblem ? null : unit, nameProblem, sizeProblem };
}
