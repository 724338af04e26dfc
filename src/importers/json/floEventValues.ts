import type { DayValues } from '@/importers/HistoryBuilder';
import { createKeywordLookup } from '@/importers/keywords';

/** Takes `category/subcategory`. An event that maps to `{}` states an absence. */
export const findFloEventValues = createKeywordLookup<DayValues>({
  'OvulationTest/Positive': { ovulationTest: 'positive' },
  'OvulationTest/Negative': { ovulationTest: 'negative' },
  'PregnancyTest/Positive': { pregnancyTest: 'positive' },
  'PregnancyTest/Negative': { pregnancyTest: 'negative' },
  'Fluid/Dry': { mucus: 'dry' },
  'Fluid/Sticky': { mucus: 'sticky' },
  'Fluid/Creamy': { mucus: 'creamy' },
  'Fluid/Watery': { mucus: 'watery' },
  'Fluid/Eggwhite': { mucus: 'eggWhite' },
  'Fluid/Bloody': { flow: 'spotting' },
  'Fluid/Unusual': { symptoms: ['custom:Unusual discharge'] },
  'Symptom/FeelGood': {},
  'Symptom/DrawingPain': { symptoms: ['cramps'] },
  'Mood/Happy': { mood: 'happy' },
  'Mood/Neutral': { mood: 'calm' },
  'Mood/Sad': { mood: 'sad' },
  'Mood/Angry': { mood: 'irritable' },
  'Mood/Panic': { mood: 'anxious' },
  'Mood/Swings': { symptoms: ['moodSwings'] },
  'Mood/LowEnergy': { energy: 2 },
  'Mood/Energetic': { energy: 4 },
  'Disturber/Stress': { mood: 'stressed' },
  'Disturber/DiseaseOrTrauma': { symptoms: ['custom:Illness or injury'] },
  'Sex/SexNone': {},
  'Sex/SexProtected': { hadIntercourse: true },
  'Sex/SexUnprotected': { hadIntercourse: true },
});
