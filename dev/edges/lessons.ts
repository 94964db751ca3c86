import { clamp, type Quad } from '@/domain/geometry';
import { mapQuad } from '@/domain/perspective';
import { isBorderless } from '@/engine/edges/borderless';
import { chooseBest, findCandidates } from '@/engine/edges/candidates';
import type { Cues } from '@/engine/edges/cues';
import { surveyPhoto } from '@/engine/edges/survey';
import type { Pixels } from '@/engine/types';
import { overlap } from '../../test/support/scenes/overlap';
import { fitSoftmax, type Decision } from './softmax';

/** A scene's candidates, each with what is true of it. */
export interface Lesson {
  hasDocument: boolean;
  candidates: { cues: Cues; overlap: number; isBorderless: boolean }[];
}

const CONFIDENCE_CUES = ['score', 'anyPrint', 'lettering', 'inkInMargin', 'constant'];
/** The scenes cannot teach these: their paper has no brighteners, and IoU does not know that cutting is the worse error. */
const FIXED_WEIGHTS = { bluerAllRound: 1.2, area: 2 };
/** The empty scenes are built to deceive, far more than real desks are, so a missed document counts for more. */
const MISS_IMPORTANCE = 4;

export function toLesson(pixels: Pixels, truth?: Quad): Lesson {
  const survey = surveyPhoto(pixels);
  const { width, height } = survey.planes;
  const candidates = findCandidates(survey).map((candidate) => {
    const corners = mapQuad(candidate.outline.corners, ({ x, y }) => ({ x: (x + 0.5) / width, y: (y + 0.5) / height }));
    return {
      cues: candidate.cues,
      overlap: truth ? overlap({ corners, confidence: 1 }, truth) : 0,
      isBorderless: isBorderless(survey.patches, candidate),
    };
  });
  return { hasDocument: truth !== undefined, candidates };
}

/** Any outline within 0.015 of the best is right, since snapping mends that much. */
function whichOutline({ candidates }: Lesson): Decision[] {
  const best = Math.max(...candidates.map((candidate) => candidate.overlap));
  if (best < 0.9) return [];
  const rightness = candidates.map((candidate) => Math.exp(-160 * clamp(best - candidate.overlap - 0.015, 0, 0.1)));
  return [{ options: candidates.map(({ cues }) => cues), rightness, importance: 1 }];
}

function whetherToCrop({ candidates, hasDocument }: Lesson, ranking: Cues): Decision[] {
  const best = chooseBest(candidates, ranking);
  if (!best || best.isBorderless || (hasDocument && best.overlap < 0.8)) return [];
  const options = [best.cues, {}];
  return [
    hasDocument
      ? { options, rightness: [1, 0], importance: MISS_IMPORTANCE }
      : { options, rightness: [0, 1], importance: 1 },
  ];
}

export function learnWeights(lessons: Lesson[]): { ranking: Cues; confidence: Cues } {
  const choices = lessons.flatMap(whichOutline);
  const ranking = fitSoftmax(choices, Object.keys(choices[0].options[0]), 0.1, FIXED_WEIGHTS);
  const verdicts = lessons.flatMap((lesson) => whetherToCrop(lesson, ranking));
  return { ranking, confidence: fitSoftmax(verdicts, CONFIDENCE_CUES, 1) };
}
