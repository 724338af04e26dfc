const FIRST_LENGTH_WEEK = 6;
const FIRST_WEIGHT_WEEK = 10;
const FIRST_CROWN_HEEL_WEEK = 14;

/** Completed weeks 6 to 40. docs/pregnancy-content.md gives the sources. */
const LENGTHS_MILLIMETERS = [
  5, 10, 16, 23, 32, 42, 54, 67, 150, 170, 190, 200, 220, 240, 260, 270, 290, 310, 320, 340, 350, 370, 380, 390, 410,
  420, 430, 440, 450, 460, 470, 480, 490, 500, 510,
];

type FetalSize = { lengthMillimeters: number; lengthType: 'crownRump' | 'crownHeel'; weightGrams: number | null };

/** Hadlock 1991, rounded to two significant digits because the figure is an illustration. */
function getMedianWeightGrams(completedWeeks: number): number {
  return Number(Math.exp(0.578 + 0.332 * completedWeeks - 0.00354 * completedWeeks ** 2).toPrecision(2));
}

/** The typical size of one baby, or null for a week that the sources do not cover. */
export function getFetalSize(completedWeeks: number): FetalSize | null {
  const lengthMillimeters = LENGTHS_MILLIMETERS[completedWeeks - FIRST_LENGTH_WEEK];
  if (lengthMillimeters === undefined) {
    return null;
  }
  return {
    lengthMillimeters,
    lengthType: completedWeeks < FIRST_CROWN_HEEL_WEEK ? 'crownRump' : 'crownHeel',
    weightGrams: completedWeeks < FIRST_WEIGHT_WEEK ? null : getMedianWeightGrams(completedWeeks),
  };
}
