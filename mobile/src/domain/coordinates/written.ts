/** Which of two numbers comes first: the latitude or northing, or the longitude or easting. */
export type Order = 'northFirst' | 'eastFirst';

/** A place's two numbers as they were written, with whatever the text says of their meaning. */
export interface Written {
  unit: 'degrees' | 'metres';
  numbers: [number, number];
  /** `unknown` is for forms that are written both ways. With none at all, one place is read in the usual order. */
  order?: Order | 'unknown';
  /** For metres, such as "23L". */
  zone?: string;
}

export interface Problem {
  problem: string;
}

export const isProblem = (reading: object): reading is Problem => 'problem' in reading;
